import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Notice } from './Notice';
import { TextButton } from './TextButton';

// Most queries finish sooner than this, and a spinner shown for a few frames reads as a flash.
const SPINNER_DELAY_MS = 400;

/** Renders the loading or error state of a useRepositoryQuery result, and nothing otherwise. */
export function QueryStatus({ query: { data, error, isLoading, retry } }) {
  if (!error) return isLoading ? <DelayedSpinner /> : null;
  if (data !== undefined) {
    return (
      <Notice tone="danger" message="Could not refresh. This may be out of date.">
        <TextButton label="Try again" color="danger" onPress={retry} />
      </Notice>
    );
  }
  return (
    <EmptyState
      icon="file-tray-outline"
      badgeIcon="alert"
      tone="warning"
      title="Could not load your data"
      message="Nothing was changed or lost."
    >
      <Button label="Try again" onPress={retry} isFlexible />
    </EmptyState>
  );
}

function DelayedSpinner() {
  const { colors } = useTheme();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), SPINNER_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (!isVisible) return null;
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel="Loading"
      color={colors.primary}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { paddingVertical: 96 },
});
