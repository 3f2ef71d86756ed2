import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from '../../ui/Icon';
import { useTheme } from '../../ui/ThemeContext';

const TAB_BAR_HEIGHT = 54;

const TABS: readonly { name: string; title: string; icon: IconName; selectedIcon: IconName }[] = [
  { name: 'index', title: 'Now', icon: 'footsteps-outline', selectedIcon: 'footsteps' },
  { name: 'compass', title: 'Compass', icon: 'compass-outline', selectedIcon: 'compass' },
  { name: 'map', title: 'Map', icon: 'map-outline', selectedIcon: 'map' },
  { name: 'history', title: 'History', icon: 'time-outline', selectedIcon: 'time' },
  { name: 'team', title: 'Team', icon: 'people-outline', selectedIcon: 'people' },
];

export function TabLayout(): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.accent,
        tabBarInactiveTintColor: colors.secondaryText,
        tabBarLabelStyle: { fontFamily: 'System', fontSize: 11, fontWeight: '500' },
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ name, title, icon, selectedIcon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? selectedIcon : icon}
                size={24}
                color={focused ? 'accent' : 'secondaryText'}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
