import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const ERROR_CONTENT = {
  database: {
    icon: 'file-tray-outline',
    title: 'Could not open your data',
    message:
      'Nothing was changed or deleted. Check that your phone has free storage, then try again.',
  },
  newerSchema: {
    icon: 'arrow-up-circle-outline',
    title: 'Update Spendlight',
    message:
      'Your data was saved by a newer version and has not been touched. Install the latest version to open it.',
  },
  render: {
    icon: 'construct-outline',
    title: 'Something went wrong',
    message: 'Everything you saved is safe. Try again to go back to the dashboard.',
  },
};

/** errorType is a key of ERROR_CONTENT. */
export function FatalErrorScreen({ errorType, onRetry }) {
  const { colors } = useTheme();

  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <ScrollView style={{ backgroundColor: colors.background }} contentContainerStyle={styles.page}>
      <StatusBar style="auto" />
      <EmptyState tone="warning" badgeIcon="alert" {...ERROR_CONTENT[errorType]}>
        <Button label="Try again" onPress={onRetry} isFlexible />
      </EmptyState>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
});
