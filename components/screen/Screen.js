// Both screens take:
//   title, subtitle, isTab, actions  the fixed title bar
//   header                           green content that scrolls with the page
//   query                            a useRepositoryQuery result, for its loading and error states
//   floatingButton, footer           the primary actions
import { FlatList, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADII, SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { QueryStatus } from '../QueryStatus';
import { Column } from '../Stack';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Footer } from './Footer';
import { TitleBar } from './TitleBar';

/** A scrolling page under the green header. */
export function Screen({ header, query, children, ...frameProps }) {
  const scrollProps = useScrollProps(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollView {...scrollProps}>
        <PageTop header={header} query={query}>
          {children}
        </PageTop>
      </ScrollView>
    </ScreenFrame>
  );
}

/** A Screen whose children precede a virtualised list. listProps are FlatList props. */
export function ListScreen({ header, query, children, listProps, ...frameProps }) {
  const scrollProps = useScrollProps(frameProps);
  return (
    <ScreenFrame {...frameProps}>
      <FlatList
        {...scrollProps}
        windowSize={5}
        {...listProps}
        renderItem={(info) => <View style={styles.item}>{listProps.renderItem(info)}</View>}
        ListHeaderComponent={
          <PageTop header={header} query={query}>
            {children}
          </PageTop>
        }
      />
    </ScreenFrame>
  );
}

function useScrollProps({ isTab, footer, floatingButton }) {
  const { bottom } = useSafeAreaInsets();
  const safeAreaInset = isTab || footer ? 0 : bottom;
  const buttonInset = floatingButton ? SIZES.floatingButton + SPACING.lg : 0;
  return {
    contentContainerStyle: { paddingBottom: SPACING.lg + safeAreaInset + buttonInset },
    keyboardDismissMode: 'on-drag',
    keyboardShouldPersistTaps: 'handled',
  };
}

function ScreenFrame({ footer, floatingButton, children, ...titleBarProps }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.frame, { backgroundColor: colors.background }]}>
      <FocusedStatusBar style="light" />
      <TitleBar {...titleBarProps} />
      {children}
      {floatingButton}
      {footer && <Footer>{footer}</Footer>}
    </View>
  );
}

function PageTop({ header, query, children }) {
  const { colors } = useTheme();
  const headerColor = { backgroundColor: colors.headerBackground };
  return (
    <View>
      <View style={[styles.overscroll, headerColor]} />
      <Column gap="sm" style={[styles.header, header && styles.filledHeader, headerColor]}>
        {header}
        <View style={[styles.sheetEdge, { backgroundColor: colors.background }]} />
      </Column>
      <Column gap="md" style={styles.sheet}>
        {query && <QueryStatus query={query} />}
        {children}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  // Continues the header's colour into the area that a downward bounce reveals.
  overscroll: { position: 'absolute', top: -1000, left: 0, right: 0, height: 1000 },
  header: { paddingHorizontal: SPACING.lg, paddingBottom: RADII.sheet + SPACING.sm },
  filledHeader: { paddingTop: SPACING.xs, paddingBottom: RADII.sheet + SPACING.lg },
  sheetEdge: {
    position: 'absolute',
    left: 0,
    right: 0,
    // The extra point covers the seam that pixel rounding can leave under the header.
    bottom: -1,
    height: RADII.sheet + 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  sheet: { marginTop: SPACING.lg - RADII.sheet, paddingHorizontal: SPACING.lg },
  item: { paddingHorizontal: SPACING.lg },
});
