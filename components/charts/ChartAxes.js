import { Line, Text } from 'react-native-svg';

import { FONTS } from '@/constants/theme';
import { estimateTextWidth } from '@/domain/formatting/textWidth';
import { useTheme } from '@/hooks/useTheme';

const LABEL_FONT_SIZE = 11;
export const AXIS_LABEL_GAP = 9;

/** Returns the width to reserve beside a plot for y-axis labels. */
export function getAxisWidth(labels) {
  return Math.max(...labels.map(estimateTextWidth)) * LABEL_FONT_SIZE + AXIS_LABEL_GAP;
}

/** y is the label's vertical centre, and color is a colour token. */
export function AxisLabel({ x, y, anchor = 'middle', color = 'textSecondary', children }) {
  const { colors } = useTheme();
  return (
    <Text
      x={x}
      y={y + LABEL_FONT_SIZE / 3}
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={FONTS.regular}
      fontSize={LABEL_FONT_SIZE}
    >
      {children}
    </Text>
  );
}

export function Gridline({ plot, y }) {
  const { colors } = useTheme();
  return <Line x1={plot.left} x2={plot.right} y1={y} y2={y} stroke={colors.border} />;
}
