import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { AddEntryButtons } from '@/components/entries/AddEntryButtons';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { QueryStatus } from '@/components/QueryStatus';
import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { ListScreen, Screen } from '@/components/screen/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { describeCampaignSchedule } from '@/domain/campaigns/campaigns';
import { useFormatter, useToday } from '@/hooks/useEnvironment';
import { useReportingPeriod } from '@/hooks/useReportingPeriod';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { CampaignHeader } from './CampaignHeader';
import { loadCampaignDetail } from './loadCampaignDetail';
import { BudgetSection } from '../budgets/BudgetSection';
import { useTimeline } from '../timeline/useTimeline';

// A fee spread over the months ahead would otherwise push today's entries far down the timeline.
const MAX_EXPANDED_FUTURE_ENTRY_COUNT = 7;

export function CampaignDetailScreen({ route: { params } }) {
  const { range } = useReportingPeriod();
  const today = useToday();
  const [isAllTime, setIsAllTime] = useState(null);
  const query = useRepositoryQuery(loadCampaignDetail, { id: params.id, range, isAllTime, today });

  if (query.data === undefined) return <Screen title="Campaign" query={query} />;
  if (query.data === null) return <MissingRecordScreen recordName="Campaign" />;
  return <CampaignDetail query={query} onAllTimeChange={setIsAllTime} />;
}

function CampaignDetail({ query, onAllTimeChange }) {
  const { campaign, scope, totalsRange, totals, quantities, budgets } = query.data;
  const { futureEntryCount } = query.data;
  const navigation = useNavigation();
  const formatter = useFormatter();
  const today = useToday();
  const [isFutureExpanded, setIsFutureExpanded] = useState(false);
  const isFutureCollapsible = futureEntryCount > MAX_EXPANDED_FUTURE_ENTRY_COUNT;
  // The timeline ignores the KPI range, so that an entry saved with any date can be found in it.
  const timeline = useTimeline({
    scope,
    range: isFutureCollapsible && !isFutureExpanded ? { endDate: today } : null,
  });

  return (
    <ListScreen
      title={campaign.name}
      subtitle={`${campaign.channelName} · ${describeCampaignSchedule(campaign, today, formatter)}`}
      query={query}
      actions={
        <IconButton
          label="Edit campaign"
          icon="create-outline"
          variant="header"
          onPress={() => navigation.navigate('CampaignForm', { id: campaign.id })}
        />
      }
      header={
        <CampaignHeader
          totals={totals}
          quantities={quantities}
          isAllTime={totalsRange === null}
          onAllTimeChange={onAllTimeChange}
        />
      }
      footer={
        <Row>
          <AddEntryButtons icon="add" scope={scope} />
        </Row>
      }
      listProps={timeline.listProps}
    >
      <BudgetSection budgets={budgets} target={scope} />
      {campaign.notes !== '' && <NotesCard notes={campaign.notes} />}
      {timeline.isEmpty && !isFutureCollapsible ? (
        <EmptyState
          title="No entries yet"
          message="Add what you spent and what came back, and it appears here by date."
        />
      ) : (
        <SectionHeader title="All entries">
          <TextButton
            label="Breakdown"
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('Breakdown', { scope, range: totalsRange })}
          />
        </SectionHeader>
      )}
      {isFutureCollapsible && (
        <FutureEntriesToggle
          entryCount={futureEntryCount}
          isExpanded={isFutureExpanded}
          onPress={() => setIsFutureExpanded(!isFutureExpanded)}
        />
      )}
      {!query.error && <QueryStatus query={timeline.query} />}
    </ListScreen>
  );
}

function NotesCard({ notes }) {
  return (
    <Card>
      <Row align="flex-start">
        <Icon name="document-text-outline" size={17} color="textSecondary" />
        <AppText variant="footnote" style={styles.notes}>
          {notes}
        </AppText>
      </Row>
    </Card>
  );
}

function FutureEntriesToggle({ entryCount, isExpanded, onPress }) {
  const { formatCount } = useFormatter();
  const title = `${formatCount(entryCount)} scheduled entries`;
  return (
    <Card isList>
      <ListRow
        aria-label={title}
        aria-expanded={isExpanded}
        leading={<IconTile icon="time" tone="info" />}
        title={title}
        subtitle="Dated after today"
        trailing={
          <AppText variant="bodyStrong" color="primary">
            {isExpanded ? 'Hide' : 'Show'}
          </AppText>
        }
        onPress={onPress}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  notes: { flex: 1 },
});
