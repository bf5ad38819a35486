import { StyleSheet } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon } from '../Icon';
import { IconButton } from '../IconButton';
import { Row } from '../Stack';
import { AppTextInput } from './AppTextInput';

export function SearchField({ label, value, onChange, isOnHeader = false }) {
  const { colors } = useTheme();
  const backgroundColor = isOnHeader ? colors.headerSurface : colors.progressTrack;
  const placeholderColor = isOnHeader ? 'headerTextSecondary' : 'textSecondary';
  return (
    <Row style={[styles.field, { backgroundColor }]}>
      <Icon name="search" size={18} color={placeholderColor} />
      <AppTextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors[placeholderColor]}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        style={isOnHeader && { color: colors.headerText }}
      />
      {value !== '' && (
        <IconButton
          label="Clear search"
          icon="close-circle"
          size={18}
          variant={isOnHeader ? 'headerPlain' : 'muted'}
          onPress={() => onChange('')}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { minHeight: SIZES.touchTarget, paddingLeft: SPACING.md, borderRadius: RADII.tile },
});
