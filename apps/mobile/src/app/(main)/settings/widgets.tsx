import { WidgetHelpScreen } from '@/features/widgets/WidgetHelpScreen';

export default WidgetHelpScreen;
