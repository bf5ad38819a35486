import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { SearchField } from '@/components/fields/SearchField';
import { CampaignCard } from '@/components/figures/CampaignCard';
import { FloatingButton } from '@/components/FloatingButton';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { RangeButton } from '@/components/range/RangeButton';
import { ListScreen } from '@/components/screen/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { listOptions } from '@/constants/options';
import { SPACING } from '@/constants/theme';
import { updateViewState, useViewStore } from '@/context/viewStore';
import {
  CAMPAIGN_FILTERS,
  CAMPAIGN_SORTS,
  filterCampaigns,
  searchCampaigns,
  sortCampaigns,
} from '@/domain/campaigns/campaignList';
import { useToday } from '@/hooks/useEnvironment';
import { useReportingPeriod } from '@/hooks/useReportingPeriod';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { CampaignsEmptyState } from './CampaignsEmptyState';
import { loadCampaignCards } from './loadCampaignCards';

export function CampaignsScreen({ navigation }) {
  const { range } = useReportingPeriod();
  const query = useRepositoryQuery(loadCampaignCards, { scope: null, range, today: useToday() });
  const filter = useViewStore((state) => state.campaignFilter);
  const sort = useViewStore((state) => state.campaignSort);
  const [searchText, setSearchText] = useState('');

  const isFirstUse = query.data?.length === 0;
  const matchingCampaigns = searchCampaigns(query.data ?? [], searchText);
  const visibleCampaigns = sortCampaigns(filterCampaigns(matchingCampaigns, filter), sort);
  const openForm = () => navigation.navigate('CampaignForm');

  return (
    <ListScreen
      isTab
      title="Campaigns"
      query={query}
      actions={!isFirstUse && <RangeButton />}
      header={
        !isFirstUse && (
          <SearchField
            label="Search campaigns"
            value={searchText}
            onChange={setSearchText}
            isOnHeader
          />
        )
      }
      floatingButton={<FloatingButton label="Add campaign" onPress={openForm} />}
      listProps={{
        data: visibleCampaigns,
        initialNumToRender: 6,
        renderItem: ({ item: campaign }) => (
          <CampaignCard
            campaign={campaign}
            style={styles.card}
            onPress={() => navigation.navigate('CampaignDetail', { id: campaign.id })}
          />
        ),
      }}
    >
      {query.data?.length > 0 && (
        <Row wraps gap="lg" justify="space-between">
          <SegmentedControl
            label="Show campaigns"
            options={listOptions(CAMPAIGN_FILTERS)}
            value={filter}
            onChange={(campaignFilter) => updateViewState({ campaignFilter })}
            style={styles.filter}
          />
          <SortButton sort={sort} />
        </Row>
      )}
      {query.data && visibleCampaigns.length === 0 && (
        <CampaignsEmptyState
          isFirstUse={isFirstUse}
          filter={filter}
          isSearching={searchText.trim() !== ''}
          hiddenCount={matchingCampaigns.length}
          onAdd={openForm}
          onClearSearch={() => setSearchText('')}
        />
      )}
    </ListScreen>
  );
}

function SortButton({ sort }) {
  const [isOpen, setIsOpen] = useState(false);
  const { label } = CAMPAIGN_SORTS[sort];
  return (
    <>
      <TextButton
        label={label}
        aria-label={`Sort by, ${label}`}
        icon="swap-vertical"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title="Sort by"
          options={listOptions(CAMPAIGN_SORTS)}
          value={sort}
          onSelect={(campaignSort) => updateViewState({ campaignSort })}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  filter: { flexGrow: 1, flexBasis: 200 },
  card: { marginTop: SPACING.md },
});
