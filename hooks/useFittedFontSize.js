import { estimateTextWidth } from '@/domain/formatting/textWidth';

import { useFontScale } from './useFontScale';
import { useLayoutWidth } from './useLayoutWidth';

/** Returns [fontSize, onLayout]: the size at which text fits the view that receives onLayout. */
export function useFittedFontSize(text, { maxFontSize, minFontSize = 0 }) {
  const [width, handleLayout] = useLayoutWidth(Infinity);
  const fittedSize = width / (estimateTextWidth(text) * useFontScale());
  return [Math.max(minFontSize, Math.min(maxFontSize, fittedSize)), handleLayout];
}
