import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Badge } from '@/components/Badge';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/screen/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/theme';

import { CALCULATION_SECTIONS } from './calculationSections';
import { RowGroup } from './RowGroup';

export function CalculationsScreen() {
  return (
    <Screen title="How figures are calculated">
      {CALCULATION_SECTIONS.map(({ title, terms, note }) => (
        <Fragment key={title}>
          <SectionHeader title={title} />
          <RowGroup>
            {terms.map((term) => (
              <Term key={term.label} {...term} />
            ))}
          </RowGroup>
          <Notice message={note} />
        </Fragment>
      ))}
    </Screen>
  );
}

function Term({ label, icon, tone, text }) {
  return (
    // Focus lets a keyboard or switch user scroll a page that has no controls.
    <Column accessible tabIndex={0} gap="xs" style={styles.term}>
      {tone ? (
        <Badge label={label} icon={icon} tone={tone} />
      ) : (
        <AppText variant="bodyStrong">{label}</AppText>
      )}
      <AppText color="textSecondary">{text}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  term: { alignItems: 'flex-start', paddingVertical: SPACING.sm },
});
