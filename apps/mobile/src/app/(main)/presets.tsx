import { PresetsScreen } from '@/features/presets/PresetsScreen';

export default PresetsScreen;
