import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { HeaderPill } from '@/components/HeaderPill';
import { Notice } from '@/components/Notice';
import { RangeButton } from '@/components/range/RangeButton';
import { ListScreen } from '@/components/screen/Screen';
import { Column, Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { SIZES, SPACING } from '@/constants/theme';
import { splitIntoChunks } from '@/domain/arrays';
import { getDefaultEntryDate } from '@/domain/entries/entryForm';
import { hasActivity } from '@/domain/metrics';
import { useFormatter, useToday } from '@/hooks/useEnvironment';
import { useReportingPeriod } from '@/hooks/useReportingPeriod';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { ChannelCard } from './ChannelCard';
import { loadChannelMix } from './loadChannelMix';

export function ChannelsScreen({ navigation }) {
  const { range } = useReportingPeriod();
  const today = useToday();
  const query = useRepositoryQuery(loadChannelMix, { range });
  const mix = query.data;
  const isEmpty = mix?.channels.length === 0;
  const openChannelForm = () => navigation.navigate('ChannelForm');

  function renderPair({ item: pair }) {
    return (
      <Row gap="md" align="stretch" style={styles.pair}>
        {pair.map((channel) => (
          <Column key={channel.id} isFlexible>
            <ChannelCard
              channel={channel}
              mix={mix}
              onPress={() => navigation.navigate('ChannelDetail', { id: channel.id })}
            />
          </Column>
        ))}
        {pair.length === 1 && <Column isFlexible />}
      </Row>
    );
  }

  return (
    <ListScreen
      isTab
      title="Channels"
      query={query}
      actions={!isEmpty && <RangeButton />}
      header={!isEmpty && <Summary mix={mix} onCompare={() => navigation.navigate('Compare')} />}
      floatingButton={!isEmpty && <FloatingButton label="Add channel" onPress={openChannelForm} />}
      listProps={{
        data: mix && splitIntoChunks(mix.channels, 2),
        keyExtractor: (pair) => pair[0].id,
        renderItem: renderPair,
        initialNumToRender: 4,
      }}
    >
      {isEmpty && (
        <EmptyState
          icon="grid-outline"
          title="No channels yet"
          message="A channel is somewhere you advertise, such as Meta, Google Search or email."
        >
          <Button label="Add channel" isFlexible onPress={openChannelForm} />
        </EmptyState>
      )}
      {mix && !isEmpty && !hasActivity(mix.totals) && (
        <Column style={styles.pair}>
          <Notice tone="info" message="No data in this range">
            <TextButton
              label="Add spend"
              color="info"
              onPress={() =>
                navigation.navigate('EntryForm', {
                  entryType: 'spend',
                  date: getDefaultEntryDate(range, today),
                })
              }
            />
          </Notice>
        </Column>
      )}
    </ListScreen>
  );
}

function Summary({ mix, onCompare }) {
  const { formatCountOf, formatMoneyShort } = useFormatter();
  return (
    <Row style={styles.summary}>
      <Column isFlexible>
        {mix && (
          <AppText variant="footnote" color="headerTextSecondary">
            {`${formatCountOf(mix.channels.length, 'channel')} · ${formatMoneyShort(mix.totals.spendCents)}\u00a0spend`}
          </AppText>
        )}
      </Column>
      <HeaderPill label="Compare" icon="git-compare" isAccented onPress={onCompare} />
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SIZES.touchTarget, marginTop: -SPACING.xs },
  pair: { marginBottom: SPACING.md },
});
