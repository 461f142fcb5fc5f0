import { Tabs } from 'expo-router/js-tabs';
import { useTabBarOptions } from '../../components/shell/tab-bar';
import { TabsHeader } from '../../components/shell/tabs-header';
import { Icon } from '../../components/ui/icon';
import { useT } from '../../hooks/use-t';

const TABS = [
  { route: 'index', name: 'picks', icon: 'flame', idleIcon: 'flame-outline' },
  { route: 'trends', name: 'trends', icon: 'trending-up', idleIcon: 'trending-up-outline' },
  { route: 'games', name: 'games', icon: 'calendar', idleIcon: 'calendar-outline' },
  { route: 'research', name: 'research', icon: 'stats-chart', idleIcon: 'stats-chart-outline' },
  { route: 'saved', name: 'saved', icon: 'bookmark', idleIcon: 'bookmark-outline' },
] as const;

export default function TabsLayout() {
  const t = useT();
  const tabBar = useTabBarOptions();
  return (
    <>
      <TabsHeader />
      <Tabs screenOptions={tabBar}>
        {TABS.map(({ route, name, icon, idleIcon }) => (
          <Tabs.Screen
            key={route}
            name={route}
            options={{
              title: t(`tabs.${name}`),
              tabBarAccessibilityLabel: t(`tabs.${name}`),
              tabBarIcon: ({ focused }) => (
                <Icon
                  name={focused ? icon : idleIcon}
                  size={24}
                  color={focused ? 'text' : 'muted'}
                />
              ),
            }}
          />
        ))}
      </Tabs>
    </>
  );
}
