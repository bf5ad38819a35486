import { useNavigation } from '@react-navigation/native';

import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { TextButton } from '@/components/TextButton';
import { useFormatter } from '@/hooks/useEnvironment';

import { describeEmptySignals } from './describeEmptySignals';
import { SignalCard } from './SignalCard';

const TOP_SIGNAL_COUNT = 3;

/**
 * signalData is the result of loadSignals for channelId. currentTargetId is the record that the
 * screen already shows, whose signals are not links.
 */
export function TopSignals({ signalData, channelId = null, currentTargetId }) {
  const navigation = useNavigation();
  const { signals } = signalData;
  return (
    <>
      <SectionHeader title="Signals">
        <TextButton label="See all" onPress={() => navigation.navigate('Signals', { channelId })} />
      </SectionHeader>
      {signals.slice(0, TOP_SIGNAL_COUNT).map((signal) => (
        <SignalCard
          key={signal.key}
          signal={signal}
          isLinked={signal.targetId !== currentTargetId}
        />
      ))}
      {signals.length === 0 && <EmptySignalsCard signalData={signalData} />}
    </>
  );
}

function EmptySignalsCard({ signalData }) {
  const { title, message, icon, tone } = describeEmptySignals(signalData, useFormatter());
  return (
    <Card isList>
      <ListRow leading={<IconTile icon={icon} tone={tone} />} title={title} subtitle={message} />
    </Card>
  );
}
