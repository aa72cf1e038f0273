import { SessionEditorScreen } from '@/features/history/SessionEditorScreen';

export default SessionEditorScreen;
