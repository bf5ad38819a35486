import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { loadTimeline } from './loadTimeline';
import { DayRow, EntryRow } from './TimelineRows';

const PAGE_SIZE = 100;

/**
 * Pages through the entries in scope and range. Returns the query, isEmpty, and the listProps of a
 * ListScreen whose rows open the entry form.
 */
export function useTimeline({ scope, range }) {
  const navigation = useNavigation();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useRepositoryQuery(loadTimeline, { scope, range, limit });
  const showsCampaign = scope?.targetType !== 'campaign';

  function renderRow({ item: row }) {
    if (row.rowType === 'day') return <DayRow date={row.date} spendCents={row.spendCents} />;
    const { entryType, id } = row.entry;
    return (
      <EntryRow
        row={row}
        showsCampaign={showsCampaign}
        onPress={() => navigation.navigate('EntryForm', { entryType, id })}
      />
    );
  }

  function loadNextPage() {
    if (query.data?.hasMore && !query.isStale) setLimit(limit + PAGE_SIZE);
  }

  return {
    query,
    isEmpty: query.data?.rows.length === 0,
    listProps: {
      testID: 'timeline',
      data: query.data?.rows,
      renderItem: renderRow,
      initialNumToRender: 14,
      onEndReached: loadNextPage,
    },
  };
}
