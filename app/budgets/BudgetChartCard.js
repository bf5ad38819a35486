import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { AXIS_LABEL_GAP, AxisLabel, getAxisWidth, Gridline } from '@/components/charts/ChartAxes';
import { useChartWidth } from '@/components/charts/useChartWidth';
import { Column, Row } from '@/components/Stack';
import {
  createBudgetGeometry,
  createBudgetSeries,
  listBudgetAxisLabels,
} from '@/domain/budgets/budgetChart';
import { describeBudgetChart, describeBudgetFinish } from '@/domain/budgets/budgetText';
import { useFormatter } from '@/hooks/useEnvironment';
import { useTheme } from '@/hooks/useTheme';

const HEIGHT = 184;
const MARKER_RADIUS = 4.5;

// Each key is a series of createBudgetSeries. The plan is a wide band, so that it stays visible
// under spend that follows it closely.
const LINES = [
  { key: 'planned', label: 'Planned', color: 'textSecondary', width: 6, opacity: 0.4 },
  { key: 'actual', label: 'Actual', color: 'spendSeries', width: 2.5 },
  { key: 'projected', label: 'Projected', color: 'spendSeries', width: 2.5, dashArray: '2 6' },
];

/** Cumulative actual against planned spend, with the projection of a running budget. */
export function BudgetChartCard({ budget, spendByDate }) {
  const formatter = useFormatter();
  const series = createBudgetSeries(budget, spendByDate);
  const lines = LINES.filter(({ key }) => series[key].length > 0);

  return (
    <Card>
      <Column>
        <AppText variant="section" role="heading">
          Spend against plan
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {describeBudgetFinish(budget, formatter)}
        </AppText>
      </Column>
      <BudgetPlot budget={budget} series={series} lines={lines} />
      <Row wraps gap="md" justify="center">
        {lines.map((line) => (
          <Row key={line.key} gap="xs">
            <Svg width={22} height={6} aria-hidden>
              <SeriesPath line={line} path="M3 3H19" />
            </Svg>
            <AppText variant="caption" color="textSecondary">
              {line.label}
            </AppText>
          </Row>
        ))}
      </Row>
    </Card>
  );
}

function BudgetPlot({ budget, series, lines }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const [width, handleLayout] = useChartWidth();
  const plot = {
    left: getAxisWidth(series.ticks.map(formatter.formatMoneyTick)),
    right: width - 2 * MARKER_RADIUS,
    top: 8,
    bottom: HEIGHT - 24,
  };
  const { gridlines, paths, actualAreaPath, lastActualPoint } = createBudgetGeometry(series, plot);

  return (
    <View
      accessible
      role="img"
      aria-label={describeBudgetChart(budget, formatter)}
      onLayout={handleLayout}
    >
      <Svg width={width} height={HEIGHT}>
        {gridlines.map(({ y, cents }) => (
          <G key={cents}>
            <Gridline plot={plot} y={y} />
            <AxisLabel x={plot.left - AXIS_LABEL_GAP} y={y} anchor="end">
              {formatter.formatMoneyTick(cents)}
            </AxisLabel>
          </G>
        ))}
        {listBudgetAxisLabels(budget, formatter).map(({ text, fraction, anchor }) => (
          <AxisLabel
            key={anchor}
            x={plot.left + fraction * (plot.right - plot.left)}
            y={plot.bottom + 16}
            anchor={anchor}
          >
            {text}
          </AxisLabel>
        ))}
        {actualAreaPath && <Path d={actualAreaPath} fill={colors.spendSeries} fillOpacity={0.12} />}
        {lines.map((line) => (
          <SeriesPath key={line.key} line={line} path={paths[line.key]} />
        ))}
        {lastActualPoint && (
          <Circle
            cx={lastActualPoint[0]}
            cy={lastActualPoint[1]}
            r={MARKER_RADIUS}
            fill={colors.surface}
            stroke={colors.spendSeries}
            strokeWidth={2.5}
          />
        )}
      </Svg>
    </View>
  );
}

function SeriesPath({ line: { color, width, opacity, dashArray }, path }) {
  const { colors } = useTheme();
  return (
    <Path
      d={path}
      fill="none"
      stroke={colors[color]}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeDasharray={dashArray}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}
