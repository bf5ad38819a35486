import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { AddEntryButtons } from '@/components/entries/AddEntryButtons';
import { Notice } from '@/components/Notice';
import { ListScreen } from '@/components/screen/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { SIZES, SPACING } from '@/constants/theme';
import { DISMISSAL_DAY_COUNT } from '@/domain/signals/dismissals';
import { useFormatter, useToday } from '@/hooks/useEnvironment';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { describeEmptySignals } from './describeEmptySignals';
import { DismissedSignalCard } from './DismissedSignalCard';
import { DismissibleSignalCard } from './DismissibleSignalCard';
import { loadSignalList } from './loadSignalList';

export function SignalsScreen({ route }) {
  const channelId = route.params?.channelId ?? null;
  const query = useRepositoryQuery(loadSignalList, { today: useToday(), channelId });
  const [segment, setSegment] = useState('current');
  const { data } = query;
  const { signals = [], dismissedSignals = [] } = data ?? {};
  // Restoring the last dismissed signal returns to the current ones.
  if (segment === 'dismissed' && data && dismissedSignals.length === 0) setSegment('current');
  const showsDismissed = segment === 'dismissed';
  const SignalRow = showsDismissed ? DismissedSignalCard : DismissibleSignalCard;

  return (
    <ListScreen
      title="Signals"
      subtitle={data && (data.channel?.name ?? 'All channels')}
      query={query}
      listProps={{
        data: showsDismissed ? dismissedSignals : signals,
        initialNumToRender: 5,
        renderItem: ({ item: signal }) => (
          <View style={styles.row}>
            <SignalRow signal={signal} />
          </View>
        ),
      }}
    >
      {dismissedSignals.length > 0 && (
        <SegmentedControl
          label="Signals to show"
          options={[
            { value: 'current', label: `Current (${signals.length})` },
            { value: 'dismissed', label: `Dismissed (${dismissedSignals.length})` },
          ]}
          value={segment}
          onChange={setSegment}
        />
      )}
      {signals.length > 0 && dismissedSignals.length === 0 && (
        <View style={styles.hint}>
          <Notice message={`Swipe left to dismiss for ${DISMISSAL_DAY_COUNT} days.`} />
        </View>
      )}
      {data && signals.length === 0 && !showsDismissed && <NoSignalsState signalData={data} />}
    </ListScreen>
  );
}

function NoSignalsState({ signalData }) {
  const navigation = useNavigation();
  const description = describeEmptySignals(signalData, useFormatter());
  if (!signalData.hasEnoughData) {
    return (
      <EmptyState {...description}>
        <AddEntryButtons />
      </EmptyState>
    );
  }
  return (
    <EmptyState {...description} badgeIcon="checkmark">
      <Button
        label="How signals work"
        variant="secondary"
        isFlexible
        onPress={() => navigation.navigate('Calculations')}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.md },
  // As tall as the segmented control that replaces it, so that a first dismissal moves nothing.
  hint: { minHeight: SIZES.touchTarget, justifyContent: 'center', paddingHorizontal: SPACING.xs },
});
