import Ionicons from '@expo/vector-icons/Ionicons';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_700Bold } from '@expo-google-fonts/poppins/700Bold';
import { useFonts } from 'expo-font';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmDialog } from '@/components/overlay/ConfirmDialog';
import { PortalHost } from '@/components/overlay/Portal';
import { Toast } from '@/components/overlay/Toast';
import { ServicesContext } from '@/context/ServicesContext';

import { RootNavigator } from './navigation/RootNavigator';
import { EnvironmentProvider } from './startup/EnvironmentProvider';
import { ErrorBoundary } from './startup/ErrorBoundary';
import { RepositoryProvider } from './startup/RepositoryProvider';

const FONT_SOURCES = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Poppins_700Bold,
  ...Ionicons.font,
};

// RootNavigator and FatalErrorScreen hide the splash screen when they first render.
preventAutoHideAsync();

/** services holds the device adapters, as listed in services/deviceServices.js. */
export function App({ services }) {
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  if (!areFontsLoaded && !fontError) return null;

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <RepositoryProvider>
              <ErrorBoundary>
                <EnvironmentProvider>
                  <PortalHost>
                    <RootNavigator />
                    <Toast />
                    <ConfirmDialog />
                  </PortalHost>
                </EnvironmentProvider>
              </ErrorBoundary>
            </RepositoryProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
