import { EntryEditScreen } from '@/features/journal/EntryEditScreen';

export default EntryEditScreen;
