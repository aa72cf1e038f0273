import { SavedStartsScreen } from '@/features/presets/SavedStartsScreen';

export default SavedStartsScreen;
