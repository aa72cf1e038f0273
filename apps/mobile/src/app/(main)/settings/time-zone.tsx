import { TimeZoneScreen } from '@/features/settings/TimeZoneScreen';

export default TimeZoneScreen;
