import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Column, Row } from './Stack';

const STEP_DESCRIPTIONS = {
  channel: 'A channel is a place where you advertise, such as Meta, Google or your newsletter.',
  campaign: 'A campaign holds the spend and results of one promotion in a channel.',
  entry: 'Add what you spent, and your dashboard is ready.',
};
const STEPS = Object.keys(STEP_DESCRIPTIONS);

/** Heads each form of the first-use sequence. step is 'channel', 'campaign' or 'entry'. */
export function SetupProgress({ step }) {
  const { colors } = useTheme();
  const stepIndex = STEPS.indexOf(step);
  return (
    <Column gap="sm">
      <Row gap="xs" aria-hidden>
        {STEPS.map((key, index) => (
          <View
            key={key}
            style={[
              styles.segment,
              { backgroundColor: index <= stepIndex ? colors.primary : colors.border },
            ]}
          />
        ))}
      </Row>
      <Column>
        <AppText variant="labelStrong" color="primary">
          {`Step ${stepIndex + 1} of ${STEPS.length}`}
        </AppText>
        <AppText variant="footnote" color="textSecondary">
          {STEP_DESCRIPTIONS[step]}
        </AppText>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  segment: { flex: 1, height: 4, borderRadius: RADII.pill },
});
