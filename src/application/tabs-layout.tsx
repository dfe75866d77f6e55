import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TabBar, type TabDefinition } from '@/shared/components/tab-bar';

const TABS: readonly TabDefinition[] = [
  { routeName: 'index', label: 'Home', icon: 'auto_stories' },
  { routeName: 'calendar', label: 'Calendar', icon: 'calendar_month' },
  { routeName: 'search', label: 'Search', icon: 'search' },
  { routeName: 'categories', label: 'Categories', icon: 'folder_open' },
  { routeName: 'settings', label: 'Settings', icon: 'settings' },
];

export function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(tabBarProps) => <TabBar tabs={TABS} {...tabBarProps} />}
    >
      {TABS.map(({ routeName }) => (
        <Tabs.Screen key={routeName} name={routeName} />
      ))}
    </Tabs>
  );
}
