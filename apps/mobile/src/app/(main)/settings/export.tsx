import { ExportScreen } from '@/features/settings/ExportScreen';

export default ExportScreen;
