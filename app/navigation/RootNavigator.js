import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { hide as hideSplashScreen } from 'expo-splash-screen';

import { FONTS } from '@/constants/theme';
import { useSettings } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

import { STACK_ROUTES } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator();

// From iOS 26 the back swipe starts anywhere by default, and competes with chart and slider drags.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

// Forms are cards rather than native modals, which would cover the dialog, sheets and toast on iOS.
const FORM_OPTIONS = { animation: 'slide_from_bottom', animationDuration: 250 };

const NAVIGATION_FONTS = {
  regular: { fontFamily: FONTS.regular },
  medium: { fontFamily: FONTS.medium },
  bold: { fontFamily: FONTS.semibold },
  heavy: { fontFamily: FONTS.heading },
};

export function RootNavigator() {
  const { colors, isDark } = useTheme();
  const { onboarded } = useSettings();
  const theme = {
    dark: isDark,
    fonts: NAVIGATION_FONTS,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
    },
  };

  return (
    <NavigationContainer theme={theme} onReady={hideSplashScreen}>
      <Stack.Navigator
        initialRouteName={onboarded ? 'Tabs' : 'Onboarding'}
        screenOptions={SCREEN_OPTIONS}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map(({ name, component, isForm }) => (
          <Stack.Screen
            key={name}
            name={name}
            component={component}
            options={isForm ? FORM_OPTIONS : undefined}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
