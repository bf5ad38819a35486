import { StyleSheet } from 'react-native';

import { TEXT_VARIANTS } from '@/constants/theme';
import { useFittedFontSize } from '@/hooks/useFittedFontSize';

import { AppText } from './AppText';

/**
 * A single-line figure whose font shrinks to fit, so that it is never truncated. The parent must be
 * a column whose width does not depend on this text, such as one with flex: 1.
 */
export function FittedText({ variant = 'number', children, style, ...textProps }) {
  const maxFontSize = TEXT_VARIANTS[variant].fontSize;
  const [fontSize, handleLayout] = useFittedFontSize(children, { maxFontSize });

  return (
    <AppText
      variant={variant}
      numberOfLines={1}
      onLayout={handleLayout}
      style={[styles.text, style, { fontSize }]}
      {...textProps}
    >
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch' },
});
