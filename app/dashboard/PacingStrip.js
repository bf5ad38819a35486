import { useNavigation } from '@react-navigation/native';
import { FlatList, StyleSheet, useWindowDimensions } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { PacingBadge } from '@/components/pacing/PacingBadge';
import { PacingBar } from '@/components/pacing/PacingBar';
import { SectionHeader } from '@/components/SectionHeader';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/theme';
import {
  describeBudgetOutlook,
  describeBudgetProgress,
  listBudgetCaveats,
} from '@/domain/budgets/pacingText';
import { useFormatter } from '@/hooks/useEnvironment';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';

const MAX_CARD_WIDTH = 296;
const NEXT_CARD_PREVIEW_WIDTH = 20;

export function PacingStrip({ budgets }) {
  const navigation = useNavigation();
  const [stripWidth, handleLayout] = useLayoutWidth(useWindowDimensions().width);
  const fullWidth = stripWidth - 2 * SPACING.lg;
  const cardWidth =
    budgets.length === 1
      ? fullWidth
      : Math.min(fullWidth - NEXT_CARD_PREVIEW_WIDTH, MAX_CARD_WIDTH);

  return (
    <>
      <SectionHeader title="Budget pacing" />
      <FlatList
        horizontal
        testID="pacing-strip"
        onLayout={handleLayout}
        data={budgets}
        renderItem={({ item: budget }) => (
          <StripCard
            budget={budget}
            width={cardWidth}
            onPress={() => navigation.navigate('Budget', { id: budget.id })}
          />
        )}
        initialNumToRender={4}
        windowSize={5}
        snapToInterval={cardWidth + SPACING.md}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        style={styles.strip}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

function StripCard({ budget, width, onPress }) {
  const formatter = useFormatter();
  const { status, projectedCents, overspendCents } = budget.pacing;
  const details = [
    projectedCents !== null && `Heading for ${formatter.formatMoneyShort(projectedCents)}`,
    ...listBudgetCaveats(budget, formatter),
  ].filter(Boolean);

  return (
    <Card gap="sm" onPress={onPress} style={[styles.card, { width }]}>
      <Row>
        <Column isFlexible>
          <AppText variant="bodyStrong" numberOfLines={1}>
            {budget.targetName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {describeBudgetProgress(budget, formatter)}
          </AppText>
        </Column>
        <PacingBadge status={status} />
      </Row>
      <PacingBar budget={budget} />
      <Column gap="xs">
        <AppText variant="caption" color={overspendCents > 0 ? 'danger' : 'textPrimary'}>
          {describeBudgetOutlook(budget, formatter)}
        </AppText>
        {details.length > 0 && (
          <AppText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  // The vertical padding keeps the cards' shadows inside the list's clip bounds.
  strip: { marginHorizontal: -SPACING.lg, marginVertical: -SPACING.md },
  content: { paddingLeft: SPACING.lg, paddingRight: SPACING.xs, paddingVertical: SPACING.md },
  card: { flexGrow: 1, marginRight: SPACING.md },
});
