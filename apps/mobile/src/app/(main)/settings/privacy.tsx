import { PrivacyScreen } from '@/features/settings/PrivacyScreen';

export default PrivacyScreen;
