import { TabsLayout } from '@/features/navigation/TabsLayout';

export default TabsLayout;
