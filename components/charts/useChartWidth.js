import { useWindowDimensions } from 'react-native';

import { SPACING } from '@/constants/theme';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';

/** useLayoutWidth for a chart in a full-width Card, so that its first render is already right. */
export function useChartWidth() {
  return useLayoutWidth(useWindowDimensions().width - 4 * SPACING.lg);
}
