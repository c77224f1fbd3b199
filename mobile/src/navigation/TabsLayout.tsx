import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useColors } from '../theme/useColors';
import { useWindowLayout } from '../theme/useWindowLayout';
import { TabBar } from './TabBar';
import { TABS } from './tabs';

export function TabsLayout(): ReactElement {
  const colors = useColors();
  const { isLandscape } = useWindowLayout();
  return (
    <Tabs
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{
        headerShown: false,
        tabBarPosition: isLandscape ? 'left' : 'bottom',
        sceneStyle: { backgroundColor: colors.page },
      }}
    >
      {TABS.map(({ routeName, label }) => (
        <Tabs.Screen key={routeName} name={routeName} options={{ title: label }} />
      ))}
    </Tabs>
  );
}
