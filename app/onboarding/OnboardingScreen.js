import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { Button } from '@/components/Button';
import { ChoiceField } from '@/components/fields/ChoiceField';
import { PickerField } from '@/components/fields/PickerField';
import { Notice } from '@/components/Notice';
import { FocusedStatusBar } from '@/components/screen/FocusedStatusBar';
import { Column, Row } from '@/components/Stack';
import { TextButton } from '@/components/TextButton';
import { CONVERSION_EVENTS, listOptions } from '@/constants/options';
import { RADII, SPACING } from '@/constants/theme';
import { listCurrencyOptions } from '@/domain/currencies';
import { useSettings } from '@/hooks/useEnvironment';
import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { useRepositoryMutation } from '@/hooks/useRepositoryMutation';
import { useTheme } from '@/hooks/useTheme';

import { WelcomeIllustration } from './WelcomeIllustration';

export function OnboardingScreen({ navigation }) {
  const { colors } = useTheme();
  const { top, bottom } = useSafeAreaInsets();
  const isTall = !useIsShortWindow();
  const defaultSettings = useSettings();
  const [changedSettings, setChangedSettings] = useState({});
  const settings = { ...defaultSettings, ...changedSettings };
  const { mutate, errorMessage } = useRepositoryMutation();

  async function completeOnboarding(nextRoutes) {
    const { isSuccess } = await mutate((repository) =>
      repository.saveSettings({ ...settings, onboarded: true }),
    );
    if (!isSuccess) return;
    navigation.reset({ index: nextRoutes.length, routes: [{ name: 'Tabs' }, ...nextRoutes] });
  }

  return (
    <ScrollView
      bounces={false}
      style={{ backgroundColor: colors.accent }}
      contentContainerStyle={styles.page}
    >
      <FocusedStatusBar style="dark" />
      <Column gap={isTall ? 'xl' : 'sm'} style={[styles.hero, { paddingTop: top + SPACING.lg }]}>
        <Row>
          <BrandMark />
          <AppText variant="section" color="onAccent">
            Spendlight
          </AppText>
        </Row>
        {isTall && <WelcomeIllustration />}
        <Column gap="sm">
          <AppText variant={isTall ? 'figureLarge' : 'title'} color="onAccent" role="heading">
            See what your ad spend brings back
          </AppText>
          <AppText color="onAccent">
            Social, search and email in one view. No account, and it all works offline.
          </AppText>
        </Column>
      </Column>
      <Column
        gap={isTall ? 'lg' : 'md'}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: bottom + 8 }]}
      >
        <PickerField
          label="Currency"
          options={listCurrencyOptions(settings.currency)}
          value={settings.currency}
          onChange={(currency) => setChangedSettings({ ...changedSettings, currency })}
        />
        <ChoiceField
          label="What counts as a conversion?"
          options={listOptions(CONVERSION_EVENTS)}
          value={settings.conversionEvent}
          onChange={(conversionEvent) =>
            setChangedSettings({ ...changedSettings, conversionEvent })
          }
          columnCount={2}
        />
        {errorMessage && <Notice tone="danger" message={errorMessage} />}
        <Column gap="xs">
          <Button
            label="Add first channel"
            onPress={() => completeOnboarding([{ name: 'ChannelForm', params: { isSetup: true } }])}
          />
          <Row wraps justify="space-between">
            <TextButton label="Restore a backup" onPress={() => navigation.navigate('Restore')} />
            <TextButton label="Skip for now" onPress={() => completeOnboarding([])} />
          </Row>
        </Column>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.xl,
    paddingBottom: SPACING.xl,
  },
  sheet: {
    paddingHorizontal: SPACING.xl,
    paddingTop: SPACING.xl,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
});
