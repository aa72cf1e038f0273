import { EditEntryScreen } from '@/features/journal/EntryEditorScreens';

export default EditEntryScreen;
