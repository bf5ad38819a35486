import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SIZES, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Notice } from '../Notice';
import { Row } from '../Stack';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Footer } from './Footer';

/**
 * A form's title bar and its footer, which stays above the keyboard. action is an IconButton, and
 * children must be a keyboard-aware scroll view or list.
 */
export function FormFrame({ title, action, footer, errorMessage, onFooterLayout, children }) {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <View style={[styles.frame, { backgroundColor: colors.background, paddingTop: top }]}>
      <FocusedStatusBar style="auto" />
      <Row style={styles.titleBar}>
        <IconButton label="Close" icon="close" size={26} onPress={() => navigation.goBack()} />
        <AppText variant="section" role="heading" align="center" style={styles.title}>
          {title}
        </AppText>
        <View style={styles.action}>{action}</View>
      </Row>
      {children}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }} onLayout={onFooterLayout}>
          <Footer>
            {errorMessage && <Notice tone="danger" message={errorMessage} />}
            {footer}
          </Footer>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  titleBar: { padding: SPACING.sm, paddingBottom: SPACING.xs },
  title: { flex: 1 },
  action: { minWidth: SIZES.touchTarget },
});
