import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { LONGEST_BASELINE_DAYS } from '@/domain/plans/scenarios';
import { describeBaseline } from '@/domain/plans/scenarioText';
import { useSettings } from '@/hooks/useEnvironment';

/** Replaces the simulator when target has no conversions in the baseline window. */
export function NotEnoughDataState({ target, baselineDays, onChangeBaselineDays }) {
  const navigation = useNavigation();
  const { conversionEvent } = useSettings();
  const scope = { targetType: target.targetType, targetId: target.targetId };
  const windowText = describeBaseline(baselineDays).toLowerCase();

  return (
    <EmptyState
      badgeIcon="help"
      tone="info"
      title="Not enough data"
      message={`A projection starts from real results, and ${target.name} has no ${conversionEvent} in this baseline (${windowText}).`}
    >
      {baselineDays < LONGEST_BASELINE_DAYS && (
        <Button
          label={`Try ${LONGEST_BASELINE_DAYS} days`}
          variant="secondary"
          isFlexible
          onPress={() => onChangeBaselineDays(LONGEST_BASELINE_DAYS)}
        />
      )}
      <Button
        label="Add result"
        isFlexible
        onPress={() => navigation.navigate('EntryForm', { entryType: 'result', scope })}
      />
    </EmptyState>
  );
}
