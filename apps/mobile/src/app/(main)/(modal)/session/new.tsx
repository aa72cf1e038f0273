import { SessionCreateScreen } from '@/features/history/SessionCreateScreen';

export default SessionCreateScreen;
