import { StyleSheet } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/theme';
import { estimateTextWidth } from '@/domain/textWidth';
import { useFontScale } from '@/hooks/useFontScale';
import { useLayoutWidth } from '@/hooks/useLayoutWidth';

import { AppText } from './AppText';

/**
 * A single-line figure whose font shrinks to fit, so that it is never truncated. The parent must be
 * a column whose width does not depend on this text, such as one with flex: 1.
 */
export function FittedText({ variant = 'number', children, style, ...textProps }) {
  const [width, handleLayout] = useLayoutWidth(Infinity);
  const { fontSize } = TEXT_VARIANTS[variant];
  const widthPerPoint = estimateTextWidth(children) * useFontScale();

  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      onLayout={handleLayout}
      style={[styles.text, style, { fontSize: Math.min(fontSize, width / widthPerPoint) }]}
      {...textProps}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
});
