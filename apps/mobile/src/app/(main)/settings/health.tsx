import { HealthSettingsScreen } from '@/features/health/HealthSettingsScreen';

export default HealthSettingsScreen;
