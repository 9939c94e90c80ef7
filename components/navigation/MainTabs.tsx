import { Tabs } from 'expo-router/js-tabs';

import { usePalette } from '@/hooks/usePalette';

import { MainTabBar, TAB_DEFINITIONS } from './MainTabBar';

export function MainTabs() {
  const palette = usePalette();
  return (
    <Tabs
      tabBar={(props) => <MainTabBar {...props} />}
      screenOptions={{ headerShown: false, sceneStyle: { backgroundColor: palette.background } }}
    >
      {TAB_DEFINITIONS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
