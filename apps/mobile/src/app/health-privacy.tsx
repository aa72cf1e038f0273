import { HealthPrivacyScreen } from '@/features/health/HealthPrivacyScreen';

export default HealthPrivacyScreen;
