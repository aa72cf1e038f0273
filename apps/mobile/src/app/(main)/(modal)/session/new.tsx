import { SessionCreateScreen } from '@/features/history/SessionEditScreen';

export default SessionCreateScreen;
