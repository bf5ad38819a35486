import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TrendCard } from '@/components/charts/TrendCard';
import { EmptyState } from '@/components/EmptyState';
import { EmptyRangeState } from '@/components/entries/EmptyRangeState';
import { CampaignCard } from '@/components/figures/CampaignCard';
import { HeaderKpiTiles, SheetKpiTiles } from '@/components/figures/KpiTiles';
import { IconButton } from '@/components/IconButton';
import { RangeStepper } from '@/components/range/RangeStepper';
import { MissingRecordScreen } from '@/components/screen/MissingRecordScreen';
import { ListScreen } from '@/components/screen/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { CHANNEL_KINDS } from '@/constants/options';
import { SPACING } from '@/constants/theme';
import { findCurrentBudget } from '@/domain/budgets/budgets';
import { useFormatter } from '@/hooks/useEnvironment';
import { useOverviewParams } from '@/hooks/useOverviewParams';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { ChannelLabel, ShareBars } from './ChannelShares';
import { loadChannelDetail } from './loadChannelDetail';
import { BudgetHistory } from '../budgets/BudgetHistory';
import { BudgetSection } from '../budgets/BudgetSection';
import { TopSignals } from '../signals/TopSignals';

export function ChannelDetailScreen({ navigation, route }) {
  const { id } = route.params;
  const { formatCountOf } = useFormatter();
  const params = useOverviewParams();
  const query = useRepositoryQuery(loadChannelDetail, { ...params, id });
  const { data } = query;
  if (data === null) return <MissingRecordScreen recordName="Channel" />;

  const showsTiles = data ? data.hasEntries : !query.error;
  const tileProps = { totals: data?.totals, comparisonTotals: data?.comparisonTotals };
  const currentBudget = data && findCurrentBudget(data.budgets, params.today);

  return (
    <ListScreen
      title={data?.channel.name ?? 'Channel'}
      subtitle={
        data &&
        `${CHANNEL_KINDS[data.channel.kind].label} · ${formatCountOf(data.campaigns.length, 'campaign')}`
      }
      query={query}
      actions={
        <IconButton
          label="Edit channel"
          icon="create-outline"
          variant="header"
          onPress={() => navigation.navigate('ChannelForm', { id })}
        />
      }
      header={
        <>
          <RangeStepper showsComparison={showsTiles} />
          {showsTiles && <HeaderKpiTiles {...tileProps} />}
        </>
      }
      listProps={{
        data: data?.campaigns,
        initialNumToRender: 3,
        renderItem: ({ item: campaign }) => (
          <CampaignCard
            campaign={campaign}
            style={styles.campaign}
            onPress={() => navigation.navigate('CampaignDetail', { id: campaign.id })}
          />
        ),
        ListFooterComponent: data && (
          <Column gap="md" style={styles.history}>
            <BudgetHistory budgets={data.budgets} excludedId={currentBudget?.id} />
          </Column>
        ),
      }}
    >
      {data?.hasEntries && <SheetKpiTiles {...tileProps} />}
      {data && <ChannelSections detail={data} range={params.range} currentBudget={currentBudget} />}
    </ListScreen>
  );
}

/** The sections between the KPI tiles and the campaign list. detail is from loadChannelDetail. */
function ChannelSections({ detail, range, currentBudget }) {
  const navigation = useNavigation();
  const { channel, mix, scope, campaigns, hasEntries } = detail;
  const openCampaignForm = () => navigation.navigate('CampaignForm', { channelId: channel.id });
  // Other budgets are left out, because BudgetHistory lists them on the same screen.
  const budgetSection = (
    <BudgetSection budgets={currentBudget ? [currentBudget] : []} target={scope} />
  );

  if (campaigns.length === 0) {
    return (
      <>
        <EmptyState
          icon="megaphone-outline"
          title="No campaigns yet"
          message="Spend and results belong to a campaign. Add one to start tracking this channel."
        >
          <Button label="Add campaign" isFlexible onPress={openCampaignForm} />
        </EmptyState>
        {budgetSection}
      </>
    );
  }

  return (
    <>
      {hasEntries ? (
        <TrendCard
          buckets={detail.buckets}
          granularity={detail.granularity}
          onOpenBreakdown={() => navigation.navigate('Breakdown', { scope })}
        />
      ) : (
        <EmptyRangeState scope={scope} range={range} />
      )}
      {budgetSection}
      {hasEntries && mix.channels.length > 1 && <ShareCard channel={channel} mix={mix} />}
      <TopSignals
        signalData={detail.signalData}
        channelId={channel.id}
        currentTargetId={channel.id}
      />
      <SectionHeader title="Campaigns">
        <TextButton label="Add campaign" icon="add" onPress={openCampaignForm} />
      </SectionHeader>
    </>
  );
}

function ShareCard({ channel, mix }) {
  return (
    <Card>
      <AppText variant="section" role="heading">
        Share of all channels
      </AppText>
      <ShareBars channel={channel} mix={mix} />
      <ChannelLabel channel={channel} mix={mix} />
    </Card>
  );
}

const styles = StyleSheet.create({
  campaign: { marginTop: SPACING.md },
  history: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
