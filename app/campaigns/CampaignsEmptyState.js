import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { updateViewState } from '@/context/viewStore';
import { useFormatter } from '@/hooks/useEnvironment';

const EMPTY_FILTER_MESSAGES = {
  active: 'All of your campaigns have ended.',
  past: 'A campaign moves here after its end date.',
};

/** Explains an empty list. hiddenCount is the number of search matches that filter excludes. */
export function CampaignsEmptyState({
  isFirstUse,
  filter,
  isSearching,
  hiddenCount,
  onAdd,
  onClearSearch,
}) {
  const { formatCountOf } = useFormatter();

  if (isFirstUse) {
    return (
      <EmptyState
        icon="megaphone-outline"
        title="No campaigns yet"
        message="Add a campaign to see what it costs and what it brings back."
      >
        <Button label="Add first campaign" isFlexible onPress={onAdd} />
      </EmptyState>
    );
  }

  if (hiddenCount === 0) {
    return (
      <EmptyState
        icon="search-outline"
        badgeIcon="help"
        tone="info"
        title="No campaigns match"
        message="Check the spelling, or search for a channel’s name."
      >
        <Button label="Reset search" variant="secondary" isFlexible onPress={onClearSearch} />
      </EmptyState>
    );
  }

  const otherFilter = filter === 'active' ? 'past' : 'active';
  const hiddenText = formatCountOf(hiddenCount, `${otherFilter} campaign`);
  return (
    <EmptyState
      icon="megaphone-outline"
      badgeIcon="funnel"
      tone="info"
      title={`No ${filter} campaigns${isSearching ? ' match' : ''}`}
      message={isSearching ? `Your search finds ${hiddenText}.` : EMPTY_FILTER_MESSAGES[filter]}
    >
      <Button
        label="Show all campaigns"
        variant="secondary"
        isFlexible
        onPress={() => updateViewState({ campaignFilter: 'all' })}
      />
    </EmptyState>
  );
}
