import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/theme';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { EntranceView } from './EntranceView';
import { Overlay } from './Overlay';
import { ProgressStatus } from '../ProgressStatus';

function ignoreClose() {}

/** Covers the app and consumes Android's back button, so that the user cannot leave the work. */
export function ProgressDialog({ label, progress }) {
  return (
    <Overlay label={label} onClose={ignoreClose} style={styles.overlay}>
      <EntranceView distance={12}>
        <Card style={styles.dialog}>
          <ProgressStatus label={label} progress={progress} />
          <AppText variant="footnote" color="textSecondary">
            Keep Spendlight open until this finishes.
          </AppText>
        </Card>
      </EntranceView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  overlay: { justifyContent: 'center', paddingHorizontal: SPACING.xl },
  dialog: { padding: SPACING.xl, borderRadius: RADII.sheet },
});
