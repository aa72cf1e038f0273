import { NewEntryScreen } from '@/features/journal/EntryEditorScreens';

export default NewEntryScreen;
