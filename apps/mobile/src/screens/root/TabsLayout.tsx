import { Tabs, type BottomTabBarButtonProps } from 'expo-router/js-tabs';
import { PlatformPressable } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { usePressGuard } from '@/hooks/usePressGuard';
import { useTheme } from '@/theme';

const TABS = [
  { route: 'index', name: 'home', icon: 'home-outline' },
  { route: 'sessions', name: 'sessions', icon: 'list-outline' },
  { route: 'progress', name: 'progress', icon: 'trending-up-outline' },
  { route: 'boats', name: 'boats', icon: 'boat-outline' },
  { route: 'account', name: 'account', icon: 'person-circle-outline' },
] as const;

const TAB_BAR_HEIGHT = 56;

/** A footer's Save returns to the tabs, where the second tap of a double tap would press one. */
function TabButton({ onPress, ...pressableProps }: BottomTabBarButtonProps): ReactElement {
  const pressGuard = usePressGuard();
  return (
    <PlatformPressable
      {...pressableProps}
      onPressIn={pressGuard.handlePressIn}
      onPressOut={pressGuard.handlePressOut}
      onPress={(event) => pressGuard.acceptPress() && onPress?.(event)}
    />
  );
}

export function TabsLayout(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();

  return (
    <Tabs
      screenOptions={{
        freezeOnBlur: true,
        tabBarButton: (props) => <TabButton {...props} />,
        tabBarActiveTintColor: colors.text,
        tabBarActiveBackgroundColor: colors.selectedSurface,
        tabBarInactiveTintColor: colors.secondaryText,
        // Five labels share 320 points, so larger text would be cut off.
        tabBarAllowFontScaling: false,
        tabBarLabelPosition: 'below-icon',
        tabBarStyle: { height: TAB_BAR_HEIGHT + insets.bottom },
      }}
    >
      {TABS.map(({ route, name, icon }) => (
        <Tabs.Screen
          key={route}
          name={route}
          options={{
            title: t(`common.tabs.${name}`),
            tabBarIcon: ({ focused }) => (
              <Icon name={icon} size="standalone" color={focused ? 'primary' : 'secondaryText'} />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
