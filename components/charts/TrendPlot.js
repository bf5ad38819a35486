import { Fragment, memo, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Stop } from 'react-native-svg';

import { formatBucketTick, getLabelIndexes } from '@/domain/chartGeometry';
import { useFormatter } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

import { AXIS_LABEL_GAP, AxisLabel, Gridline } from './ChartAxes';

const X_LABEL_SPACING = 62;
const MAX_DOTTED_BUCKET_COUNT = 14;
const MAX_THICK_LINE_BUCKET_COUNT = 120;

/** The static layer of TrendChart. It is memoised, so a drag redraws only the cursor. */
export const TrendPlot = memo(function TrendPlot({ buckets, granularity, geometry, plot, size }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const gradientId = useId().replace(/\W/g, '');
  const maxLabelCount = Math.floor((plot.right - plot.left) / X_LABEL_SPACING) + 1;

  return (
    <Svg {...size}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} x2={0} y1={0} y2={1}>
          <Stop offset={0} stopColor={colors.revenueSeries} stopOpacity={0.2} />
          <Stop offset={1} stopColor={colors.revenueSeries} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {geometry.gridlines.map(({ y, spendCents, revenueCents }) => (
        <Fragment key={y}>
          <Gridline plot={plot} y={y} />
          <AxisLabel x={plot.left - AXIS_LABEL_GAP} y={y} anchor="end" color="spendSeries">
            {formatter.formatMoneyTick(spendCents)}
          </AxisLabel>
          <AxisLabel x={plot.right + AXIS_LABEL_GAP} y={y} anchor="start" color="revenueSeries">
            {formatter.formatMoneyTick(revenueCents)}
          </AxisLabel>
        </Fragment>
      ))}
      {getLabelIndexes(buckets.length, maxLabelCount).map((index) => (
        <AxisLabel key={index} x={geometry.spend.points[index][0]} y={plot.bottom + 17}>
          {formatBucketTick(formatter, buckets, index, granularity)}
        </AxisLabel>
      ))}
      <Path d={geometry.revenue.areaPath} fill={`url(#${gradientId})`} />
      <SeriesLine series={geometry.spend} color={colors.spendSeries} />
      <SeriesLine series={geometry.revenue} color={colors.revenueSeries} />
    </Svg>
  );
});

function SeriesLine({ series: { points, solidPath, dashedPath }, color }) {
  const strokeWidth = points.length > MAX_THICK_LINE_BUCKET_COUNT ? 1 : 2.5;
  return (
    <>
      <G fill="none" stroke={color} strokeWidth={strokeWidth} strokeLinecap="round">
        {solidPath !== '' && <Path d={solidPath} strokeLinejoin="round" />}
        {dashedPath !== '' && <Path d={dashedPath} strokeDasharray="3 6" />}
      </G>
      {points.length <= MAX_DOTTED_BUCKET_COUNT &&
        points.map(([x, y]) => <Circle key={x} cx={x} cy={y} r={3} fill={color} />)}
    </>
  );
}
