import { NotFoundScreen } from '@/features/navigation/NotFoundScreen';

export default NotFoundScreen;
