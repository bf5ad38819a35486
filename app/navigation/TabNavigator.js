import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from '@/components/Icon';
import { FONTS, SIZES } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { TAB_ROUTES } from './routes';

const Tab = createBottomTabNavigator();

function getTabOptions({ name, tabIcon }) {
  return {
    tabBarAccessibilityLabel: name,
    tabBarIcon: ({ focused, color }) => (
      <Icon name={focused ? tabIcon : `${tabIcon}-outline`} size={24} color={color} />
    ),
  };
}

export function TabNavigator() {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const screenOptions = {
    headerShown: false,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: {
      fontFamily: FONTS.medium,
      fontSize: 11,
      lineHeight: 14,
      // The label extends into the tab's padding, so that it fits at a width of 320 points.
      marginHorizontal: -5,
      maxWidth: 72,
    },
    tabBarStyle: { height: SIZES.tabBar + bottom },
  };

  return (
    <Tab.Navigator screenOptions={screenOptions}>
      {TAB_ROUTES.map((route) => (
        <Tab.Screen
          key={route.name}
          name={route.name}
          component={route.component}
          options={getTabOptions(route)}
        />
      ))}
    </Tab.Navigator>
  );
}
