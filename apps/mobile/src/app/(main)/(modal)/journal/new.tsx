import { EntryCreateScreen } from '@/features/journal/EntryCreateScreen';

export default EntryCreateScreen;
