import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { AppTextInput } from '@/components/fields/AppTextInput';
import { useControlStyle } from '@/components/fields/useControlStyle';
import { FittedText } from '@/components/FittedText';
import { Icon } from '@/components/Icon';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { FONTS, RADII, SIZES, SPACING } from '@/constants/theme';
import { getStoredValue, listFieldEntries, LOG_FIELDS } from '@/domain/entries/dailyLog';
import { useFormatter } from '@/hooks/useEnvironment';
import { useFittedFontSize } from '@/hooks/useFittedFontSize';
import { useTheme } from '@/hooks/useTheme';

const FONT_SIZE_LIMITS = { maxFontSize: 16, minFontSize: 10 };
const EMPTY_TEXT = '–';
// An iOS number pad has no return key, so React Native would add a second toolbar for the hint.
const ENTER_KEY_HINT = Platform.OS === 'ios' ? undefined : 'next';

function getFieldLabel(row, fieldId) {
  return `${LOG_FIELDS[fieldId].label}, ${row.campaign.name}`;
}

function formatStoredText(row, fieldId, { formatAmountInput }) {
  const value = getStoredValue(row, fieldId);
  return LOG_FIELDS[fieldId].unit === 'money' ? formatAmountInput(value) : String(value ?? '');
}

/** Edits a field that has at most one entry. editedText is undefined until the user types. */
export function LogInput({ row, fieldId, editedText, hasError, store, focus }) {
  const { colors } = useTheme();
  const formatter = useFormatter();
  const [isFocused, setIsFocused] = useState(false);
  const controlStyle = useControlStyle({ hasError, isFocused });
  const field = { campaignId: row.campaign.id, fieldId };
  const storedText = formatStoredText(row, fieldId, formatter);
  const text = editedText ?? storedText;
  const [fontSize, handleLayout] = useFittedFontSize(text, FONT_SIZE_LIMITS);

  function handleFocus() {
    setIsFocused(true);
    store.setState({ activeField: field, isTyping: true });
  }

  return (
    <View style={[controlStyle, styles.control, { backgroundColor: colors.background }]}>
      <AppTextInput
        ref={(input) => focus.registerInput(field, input)}
        aria-label={getFieldLabel(row, fieldId)}
        accessibilityHint={row.campaign.channelName}
        value={text}
        placeholder={isFocused ? '' : EMPTY_TEXT}
        inputMode={LOG_FIELDS[fieldId].unit === 'money' ? 'decimal' : 'numeric'}
        autoComplete="off"
        // The selection can follow the focus late, and would then cover the first typed digits.
        selectTextOnFocus={storedText !== ''}
        enterKeyHint={ENTER_KEY_HINT}
        submitBehavior="submit"
        onSubmitEditing={() => focus.moveFocus(1)}
        onChangeText={(nextText) => store.getState().setFieldText(field, nextText)}
        onFocus={handleFocus}
        onBlur={() => setIsFocused(false)}
        onLayout={handleLayout}
        style={[styles.input, { fontSize }]}
      />
    </View>
  );
}

/** Shows the sum of a field's several entries, and opens them. */
export function LogSumButton({ row, fieldId }) {
  const navigation = useNavigation();
  const controlStyle = useControlStyle();
  const sumText = formatStoredText(row, fieldId, useFormatter()) || EMPTY_TEXT;
  const countText = `${listFieldEntries(row, fieldId).length} entries`;

  function openEntries() {
    navigation.navigate('Entries', {
      scope: { targetType: 'campaign', targetId: row.campaign.id },
      range: { startDate: row.date, endDate: row.date },
    });
  }

  return (
    <Touchable
      aria-label={`${getFieldLabel(row, fieldId)}, ${sumText} in ${countText}`}
      onPress={openEntries}
      style={[controlStyle, styles.control]}
    >
      <Column isFlexible>
        <FittedText variant="bodyMedium">{sumText}</FittedText>
        <Row style={styles.count}>
          <AppText variant="caption" color="primary" numberOfLines={1}>
            {countText}
          </AppText>
          <Icon name="chevron-forward" size={11} color="primary" />
        </Row>
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  control: {
    minHeight: SIZES.touchTarget + SPACING.xs,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.icon,
  },
  input: { fontFamily: FONTS.medium },
  count: { gap: 0 },
});
