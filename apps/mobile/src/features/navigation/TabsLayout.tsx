import { Tabs } from 'expo-router/js-tabs';

import { useBottomBarRegistration } from '@/components/overlays/bottomBars';
import { FloatingBarHeightContext } from '@/components/screen/bottomInset';
import { useTabBarLayout } from '@/state/tabBarLayout';

import { TabBar, TABS } from './TabBar';

export function TabsLayout() {
  const tabBarHeight = useTabBarLayout(({ height }) => height);
  useBottomBarRegistration(tabBarHeight);
  return (
    <FloatingBarHeightContext value={tabBarHeight}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
        {TABS.map(({ routeName }) => (
          <Tabs.Screen key={routeName} name={routeName} />
        ))}
      </Tabs>
    </FloatingBarHeightContext>
  );
}
