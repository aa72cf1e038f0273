import { ReviewTabScreen } from '@/features/review/ReviewTabScreen';

export default ReviewTabScreen;
