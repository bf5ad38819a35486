import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { ChannelIcon } from '@/components/ChannelIcon';
import { ProgressBar } from '@/components/charts/ProgressBar';
import { Divider } from '@/components/Divider';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { RADII, SPACING } from '@/constants/theme';
import { createComparisonRows } from '@/domain/channels/channelComparison';
import { estimateTextWidth } from '@/domain/formatting/textWidth';
import { useFormatter } from '@/hooks/useEnvironment';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';
import { useTheme } from '@/hooks/useTheme';

const MIN_EXACT_FONT_SIZE = 12;
const CELL_PADDING = SPACING.xs;
const CARD_PADDING = SPACING.sm;

/** Each metric's label sits above its values, which leaves the full width to the channel columns. */
export function ComparisonTable({ channels, isLeadsOnly }) {
  const rows = createComparisonRows({ channels, isLeadsOnly }, useFormatter());
  const [cardWidth, handleLayout] = useLayoutWidth(useWindowDimensions().width - 2 * SPACING.lg);
  const textWidth = (cardWidth - 2 * CARD_PADDING) / channels.length - 2 * CELL_PADDING;

  return (
    <>
      <Card gap="sm" style={styles.card} onLayout={handleLayout}>
        <Row align="flex-start" style={styles.cells}>
          {channels.map((channel) => (
            <ColumnHeading key={channel.id} channel={channel} />
          ))}
        </Row>
        {rows.map((row) => (
          <MetricRow key={row.label} row={row} channels={channels} textWidth={textWidth} />
        ))}
      </Card>
      <Row justify="center">
        <BestMarker />
        <AppText variant="footnote" color="textSecondary" style={styles.legend}>
          Best in its row. Shares count all channels.
        </AppText>
      </Row>
    </>
  );
}

function ColumnHeading({ channel }) {
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={`Open ${channel.name}`}
      style={styles.heading}
      onPress={() => navigation.navigate('ChannelDetail', { id: channel.id })}
    >
      <ChannelIcon source={channel} size={36} />
      <AppText variant="captionStrong" align="center" numberOfLines={3} style={styles.name}>
        {channel.name}
      </AppText>
    </Touchable>
  );
}

function MetricRow({ row: { label, cells }, channels, textWidth }) {
  const { colors } = useTheme();
  // The whole row is abbreviated when any exact value would shrink past reading size.
  const showsExact = cells.every(
    ({ text }) => estimateTextWidth(text) * MIN_EXACT_FONT_SIZE <= textWidth,
  );

  return (
    <Column gap="sm">
      <Divider />
      <AppText variant="label" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
      <Row style={styles.cells}>
        {cells.map(({ value, text, shortText, fraction, isBest }, index) => {
          const { id, name, color } = channels[index];
          const spokenText = value === null ? 'not available' : text;
          return (
            <Column
              key={id}
              isFlexible
              accessible
              role="group"
              aria-label={`${name} ${label} ${spokenText}${isBest ? ', best' : ''}`}
              gap="xs"
              style={[styles.cell, isBest && { backgroundColor: colors.successBackground }]}
            >
              <FittedText
                variant={channels.length > 2 ? 'labelStrong' : 'number'}
                color={isBest ? 'success' : 'textPrimary'}
                align="center"
              >
                {showsExact ? text : shortText}
              </FittedText>
              <View style={styles.bar}>
                <ProgressBar fraction={fraction} color={color} />
              </View>
              {isBest && <BestMarker style={styles.cornerMarker} />}
            </Column>
          );
        })}
      </Row>
    </Column>
  );
}

function BestMarker({ style }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.marker, { backgroundColor: colors.accent }, style]}>
      <Icon name="star" size={10} color="onAccent" />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: CARD_PADDING, paddingBottom: SPACING.md },
  cells: { gap: 0 },
  heading: { flex: 1, alignItems: 'center', gap: SPACING.xs, paddingHorizontal: 2 },
  name: { alignSelf: 'stretch' },
  label: { paddingHorizontal: SPACING.sm },
  cell: { paddingHorizontal: CELL_PADDING, paddingVertical: 6, borderRadius: RADII.icon },
  bar: { paddingHorizontal: SPACING.xs },
  marker: {
    width: 16,
    height: 16,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  cornerMarker: { position: 'absolute', top: -7, right: 0 },
  legend: { flexShrink: 1 },
});
