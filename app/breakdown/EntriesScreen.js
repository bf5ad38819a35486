import { EmptyState } from '@/components/EmptyState';
import { AddEntryButtons } from '@/components/entries/AddEntryButtons';
import { ListScreen } from '@/components/screen/Screen';
import { Row } from '@/components/Stack';
import { useFormatter } from '@/hooks/useEnvironment';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { loadScopeName } from './loadScopeName';
import { useTimeline } from '../timeline/useTimeline';

/** Lists the entries behind a figure. Takes the params { scope, range }. */
export function EntriesScreen({ route }) {
  const { scope, range } = route.params;
  const { formatRange } = useFormatter();
  const { data: scopeName } = useRepositoryQuery(loadScopeName, scope);
  const { query, isEmpty, listProps } = useTimeline({ scope, range });

  return (
    <ListScreen
      title="Entries"
      subtitle={[formatRange(range), scopeName].filter(Boolean).join(' · ')}
      query={query}
      listProps={listProps}
      footer={
        <Row>
          <AddEntryButtons scope={scope} range={range} />
        </Row>
      }
    >
      {isEmpty && (
        <EmptyState
          icon="receipt-outline"
          title="No entries for these dates"
          message="Add spend or a result below, and it appears here."
        />
      )}
    </ListScreen>
  );
}
