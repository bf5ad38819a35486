import { StyleSheet, View } from 'react-native';

import { SIZES, SPACING } from '@/constants/theme';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Touchable } from './Touchable';

/**
 * A row of a list Card or a Sheet, which is a button when it has onPress. value is a figure beside
 * the title, and moves below it when both do not fit.
 */
export function ListRow({
  leading,
  title,
  titleColor,
  subtitle,
  value,
  trailing,
  hasChevron,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {leading}
      <Column isFlexible>
        <Row wraps justify="space-between" style={styles.titleLine}>
          <AppText variant="bodyMedium" color={titleColor} numberOfLines={3} style={styles.title}>
            {title}
          </AppText>
          {value && <AppText variant="number">{value}</AppText>}
        </Row>
        {subtitle ? (
          <AppText variant="footnote" color="textSecondary" numberOfLines={3}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} color="textSecondary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: 6,
  },
  titleLine: { rowGap: 0 },
  title: { maxWidth: '100%' },
});
