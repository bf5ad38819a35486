import { useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Column } from '@/components/Stack';
import { RADII, SPACING } from '@/constants/theme';
import { showToast } from '@/context/feedbackStore';
import { createDismissal, DISMISSAL_DAY_COUNT } from '@/domain/signals/dismissals';
import { useToday } from '@/hooks/useEnvironment';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';
import { useTheme } from '@/hooks/useTheme';

import { SignalCard } from './SignalCard';

const DISMISS_DISTANCE = 96;
// Wider than any phone, so that a rightward drag stays available to the back gesture.
const RIGHTWARD_ACTIVATION_DISTANCE = 10_000;

/** A SignalCard that a leftward swipe, or its button, dismisses. */
export function DismissibleSignalCard({ signal }) {
  const today = useToday();
  const { mutate } = useRepositoryMutation({ showsErrorToast: true });
  const swipeableRef = useRef(null);
  const [isSwiping, setIsSwiping] = useState(false);

  async function dismissSignal() {
    const dismissal = createDismissal(signal, today);
    const { isSuccess } = await mutate((repository) => repository.dismissSignal(dismissal));
    if (!isSuccess) {
      swipeableRef.current?.reset();
      setIsSwiping(false);
      return;
    }
    showToast({
      message: `Dismissed for ${DISMISSAL_DAY_COUNT} days`,
      actionLabel: 'Undo',
      onAction: () => mutate((repository) => repository.restoreSignal(dismissal)),
    });
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      rightThreshold={DISMISS_DISTANCE}
      dragOffsetFromLeftEdge={RIGHTWARD_ACTIVATION_DISTANCE}
      overshootRight={false}
      renderRightActions={() => <DismissBackdrop />}
      onSwipeableOpenStartDrag={() => setIsSwiping(true)}
      onSwipeableClose={() => setIsSwiping(false)}
      onSwipeableOpen={dismissSignal}
      containerStyle={styles.container}
    >
      <SignalCard signal={signal} isSwiping={isSwiping} onDismiss={dismissSignal} />
    </ReanimatedSwipeable>
  );
}

/** Fills the row, because the card slides as far as this view is wide. */
function DismissBackdrop() {
  const { colors } = useTheme();
  return (
    <Column aria-hidden style={[styles.backdrop, { backgroundColor: colors.headerSurface }]}>
      <Column gap="xs" style={styles.backdropLabel}>
        <Icon name="eye-off" size={24} color="headerText" />
        <AppText variant="labelStrong" color="headerText">
          Dismiss
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  backdrop: { flex: 1, alignItems: 'flex-end', justifyContent: 'center', borderRadius: RADII.card },
  backdropLabel: { alignItems: 'center', paddingHorizontal: SPACING.xl },
});
