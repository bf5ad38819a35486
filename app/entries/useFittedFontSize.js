import { estimateTextWidth } from '@/domain/textWidth';
import { useFontScale } from '@/hooks/useFontScale';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';

// Longer text scrolls inside its input instead.
const MIN_FONT_SIZE = 10;

/** Returns [fontSize, onLayout]: the size at which text fits the view that receives onLayout. */
export function useFittedFontSize(text, maxFontSize) {
  const [width, handleLayout] = useLayoutWidth(Infinity);
  const fittedSize = width / (estimateTextWidth(text) * useFontScale());
  return [Math.max(MIN_FONT_SIZE, Math.min(maxFontSize, fittedSize)), handleLayout];
}
