import { SessionEditScreen } from '@/features/history/SessionEditScreen';

export default SessionEditScreen;
