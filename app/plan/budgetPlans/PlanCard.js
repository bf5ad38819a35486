import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FittedText } from '@/components/FittedText';
import { IconButton } from '@/components/IconButton';
import { OptionSheet } from '@/components/overlay/OptionSheet';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import { getPeriodRange } from '@/domain/dates';
import { calculatePlanTotalCents } from '@/domain/plans/planRows';
import { useFormatter } from '@/hooks/useEnvironment';

import { AllocationBar } from './AllocationBar';
import { PlanBadge } from './PlanBadge';
import { useDeletePlan } from './useDeletePlan';

const MENU_OPTIONS = [
  { value: 'duplicate', label: 'Duplicate', icon: 'copy', tone: 'info' },
  { value: 'delete', label: 'Delete', icon: 'trash', tone: 'danger' },
];

export function PlanCard({ plan, style }) {
  const navigation = useNavigation();
  const { formatMoney, formatMoneyShort, formatRange } = useFormatter();
  const deletePlan = useDeletePlan();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const totalCents = calculatePlanTotalCents(plan.rows);
  const routeName = plan.status === 'applied' ? 'AppliedPlan' : 'PlanEditor';

  function handleSelect(action) {
    if (action === 'delete') deletePlan(plan);
    else navigation.navigate('PlanEditor', { sourceId: plan.id });
  }

  return (
    <View style={style}>
      <Card testID="plan-card" onPress={() => navigation.navigate(routeName, { id: plan.id })}>
        <Column style={styles.heading}>
          <AppText variant="bodyStrong">{plan.name}</AppText>
          <AppText variant="footnote" color="textSecondary">
            {formatRange(getPeriodRange(plan))}
          </AppText>
        </Column>
        <Row>
          <Column isFlexible>
            <FittedText variant="figureLarge" aria-label={`Total ${formatMoney(totalCents)}`}>
              {formatMoneyShort(totalCents)}
            </FittedText>
          </Column>
          <PlanBadge plan={plan} />
        </Row>
        <AllocationBar rows={plan.rows} />
      </Card>
      <View style={styles.menuButton}>
        <IconButton
          label={`More for ${plan.name}`}
          icon="ellipsis-horizontal"
          variant="muted"
          onPress={() => setIsMenuOpen(true)}
        />
      </View>
      {isMenuOpen && (
        <OptionSheet
          title={plan.name}
          options={MENU_OPTIONS}
          onSelect={handleSelect}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { marginRight: SPACING.xxl },
  // A sibling of the card, because a screen reader cannot reach a button inside a button.
  menuButton: { position: 'absolute', top: SPACING.xs, right: SPACING.xs },
});
