import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Field } from '@/components/fields/Field';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { CHANNEL_COLORS, RADII, SIZES, SPACING } from '@/constants/theme';

const SWATCH_SIZE = 36;

/** Swatches for a channel's hex colour. */
export function ColorField({ label, value, onChange }) {
  const availableWidth = useWindowDimensions().width - 2 * SPACING.lg;
  // Two even rows where one row would make the touch targets too narrow.
  const rowCount = availableWidth >= CHANNEL_COLORS.length * SIZES.touchTarget ? 1 : 2;
  const width = `${(100 * rowCount) / CHANNEL_COLORS.length}%`;

  return (
    <Field label={label}>
      <Row wraps role="radiogroup" aria-label={label} style={styles.swatches}>
        {CHANNEL_COLORS.map(({ value: color, label: colorName }) => {
          const isSelected = color === value.toUpperCase();
          return (
            <Touchable
              key={color}
              role="radio"
              aria-label={colorName}
              aria-checked={isSelected}
              onPress={() => onChange(color)}
              style={[styles.center, styles.target, { width }]}
            >
              <View style={[styles.center, styles.swatch, { backgroundColor: color }]}>
                {isSelected && <Icon name="checkmark" size={22} color="headerText" />}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { gap: 0 },
  center: { alignItems: 'center', justifyContent: 'center' },
  target: { height: SIZES.touchTarget },
  swatch: { width: SWATCH_SIZE, height: SWATCH_SIZE, borderRadius: RADII.pill },
});
