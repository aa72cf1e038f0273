import { EntryCreateScreen } from '@/features/journal/EntryEditScreen';

export default EntryCreateScreen;
