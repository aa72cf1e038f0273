import { NewSessionScreen } from '@/features/history/SessionEditorScreen';

export default NewSessionScreen;
