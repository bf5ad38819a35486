import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Svg, { Circle, Line } from 'react-native-svg';

import { createTrendGeometry, getTrendTicks } from '@/domain/chartGeometry';
import { useFormatter } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

import { getAxisWidth } from './ChartAxes';
import { TrendPlot } from './TrendPlot';
import { useChartWidth } from './useChartWidth';

const HEIGHT = 176;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Plots spend on the left axis and revenue on the right. A tap or a drag calls onSelect(index). */
export function TrendChart({ buckets, granularity, selectedIndex, onSelect, summary, valueText }) {
  const { colors } = useTheme();
  const { formatMoneyTick } = useFormatter();
  const [width, handleLayout] = useChartWidth();

  const layout = useMemo(() => {
    const { spendTicks, revenueTicks } = getTrendTicks(buckets);
    const plot = {
      left: getAxisWidth(spendTicks.map(formatMoneyTick)),
      right: width - getAxisWidth(revenueTicks.map(formatMoneyTick)),
      top: 8,
      bottom: HEIGHT - 26,
    };
    return { plot, size: { width, height: HEIGHT }, geometry: createTrendGeometry(buckets, plot) };
  }, [buckets, width, formatMoneyTick]);
  const { plot, size, geometry } = layout;

  const selectAt = ({ x }) => onSelect(geometry.findBucketIndex(x));
  // The pan fails on vertical movement, which leaves that gesture to the page's scroll view.
  const pan = Gesture.Pan()
    .withTestId('trend-pan')
    .runOnJS(true)
    .activeOffsetX([-6, 6])
    .failOffsetY([-10, 10])
    .onStart(selectAt)
    .onUpdate(selectAt);
  const tap = Gesture.Tap().withTestId('trend-tap').runOnJS(true).maxDistance(10).onStart(selectAt);

  function handleAccessibilityAction({ nativeEvent: { actionName } }) {
    const index = selectedIndex + (actionName === 'increment' ? 1 : -1);
    if (buckets[index]) onSelect(index);
  }

  const [cursorX, spendY] = geometry.spend.points[selectedIndex];
  const [, revenueY] = geometry.revenue.points[selectedIndex];
  const markerProps = { cx: cursorX, r: 5, fill: colors.surface, strokeWidth: 2.5 };

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        // iOS has no trait for role="slider", so VoiceOver could not adjust it.
        accessibilityRole="adjustable"
        aria-label={summary}
        aria-valuemin={0}
        aria-valuemax={buckets.length - 1}
        aria-valuenow={selectedIndex}
        aria-valuetext={valueText}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={handleLayout}
        collapsable={false}
        style={styles.chart}
      >
        <View style={styles.layer}>
          <TrendPlot buckets={buckets} granularity={granularity} {...layout} />
        </View>
        <View style={styles.layer}>
          <Svg {...size}>
            <Line
              x1={cursorX}
              x2={cursorX}
              y1={plot.top}
              y2={plot.bottom}
              stroke={colors.textSecondary}
              strokeDasharray="3 3"
            />
            <Circle {...markerProps} cy={spendY} stroke={colors.spendSeries} />
            <Circle {...markerProps} cy={revenueY} stroke={colors.revenueSeries} />
          </Svg>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  chart: { height: HEIGHT },
  layer: { position: 'absolute', pointerEvents: 'none' },
});
