import { FocusScreen } from '@/features/focus/FocusScreen';

export default FocusScreen;
