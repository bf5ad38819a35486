import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';

/** The fixed part of the green header. A tab has a large title, and any other screen a back button. */
export function TitleBar({ title, subtitle, isTab, actions }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const dynamicStyle = { backgroundColor: colors.headerBackground, paddingTop: top + SPACING.sm };

  return (
    <Row style={[styles.bar, dynamicStyle]}>
      {!isTab && (
        <IconButton
          label="Back"
          icon="chevron-back"
          variant="header"
          onPress={() => navigation.goBack()}
        />
      )}
      <Column style={[styles.titles, isTab ? styles.tabTitles : styles.detailTitles]}>
        <AppText
          variant={isTab ? 'title' : 'section'}
          color="headerText"
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="headerTextSecondary" numberOfLines={1}>
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  titles: { minHeight: SIZES.touchTarget, justifyContent: 'center' },
  tabTitles: { flexGrow: 1 },
  detailTitles: { flex: 1, marginLeft: SPACING.xs },
});
