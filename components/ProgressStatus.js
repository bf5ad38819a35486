import { ActivityIndicator } from 'react-native';

import { useFormatter } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { ProgressBar } from './charts/ProgressBar';
import { Column, Row } from './Stack';

/** Shows running work. progress is the completed fraction; without it there is only a spinner. */
export function ProgressStatus({ label, progress }) {
  const { colors } = useTheme();
  const { formatPercent } = useFormatter();
  const isDeterminate = progress !== undefined;
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={isDeterminate ? Math.round(progress * 100) : undefined}
      gap="md"
    >
      <Row gap="md">
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Column isFlexible>
          <AppText variant="bodyStrong">{label}</AppText>
        </Column>
        {isDeterminate && (
          <AppText variant="numberSmall" color="textSecondary">
            {formatPercent(progress)}
          </AppText>
        )}
      </Row>
      {isDeterminate && <ProgressBar fraction={progress} color="primary" />}
    </Column>
  );
}
