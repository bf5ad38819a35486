import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FloatingButton } from '@/components/FloatingButton';
import { ListScreen } from '@/components/screen/Screen';
import { SegmentedControl } from '@/components/SegmentedControl';
import { listOptions } from '@/constants/options';
import { SPACING } from '@/constants/theme';
import { useToday } from '@/hooks/useEnvironment';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';

import { PlanCard } from './budgetPlans/PlanCard';
import { loadPlanTab } from './loadPlanTab';
import { NoChannelState } from './NoChannelState';
import { ScenarioCard } from './scenarios/ScenarioCard';

// Each key is also the property of loadPlanTab's result that holds the segment's items.
const SEGMENTS = {
  plans: {
    label: 'Budget plans',
    addLabel: 'New plan',
    routeName: 'PlanEditor',
    renderItem: ({ item }) => <PlanCard plan={item} style={styles.card} />,
    emptyState: {
      icon: 'calendar-outline',
      title: 'No budget plans yet',
      message:
        'Split next month’s money between your channels, see what it should bring in, and apply it in one step.',
    },
  },
  scenarios: {
    label: 'Scenarios',
    addLabel: 'New scenario',
    routeName: 'Scenario',
    renderItem: ({ item }) => <ScenarioCard scenario={item} style={styles.card} />,
    emptyState: {
      icon: 'flask-outline',
      title: 'No scenarios yet',
      message: 'See what a bigger budget or a better CTR would bring in before you spend anything.',
    },
  },
};

export function PlanScreen({ navigation }) {
  const [segmentKey, setSegmentKey] = useState('plans');
  const query = useRepositoryQuery(loadPlanTab, { today: useToday() });
  const { addLabel, routeName, renderItem, emptyState } = SEGMENTS[segmentKey];
  const items = query.data?.[segmentKey] ?? [];
  const isEmpty = query.data !== undefined && items.length === 0;
  const openEditor = () => navigation.navigate(routeName);

  return (
    <ListScreen
      isTab
      title="Plan"
      query={query}
      listProps={{ data: items, renderItem, initialNumToRender: 5 }}
      floatingButton={items.length > 0 && <FloatingButton label={addLabel} onPress={openEditor} />}
    >
      {query.data && (
        <SegmentedControl
          label="Show"
          options={listOptions(SEGMENTS)}
          value={segmentKey}
          onChange={setSegmentKey}
        />
      )}
      {isEmpty && !query.data.hasChannels && <NoChannelState returnRouteName="Tabs" />}
      {isEmpty && query.data.hasChannels && (
        <EmptyState {...emptyState}>
          <Button label={addLabel} isFlexible onPress={openEditor} />
        </EmptyState>
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md },
});
