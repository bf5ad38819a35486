import { AppText } from '@/components/AppText';
import { BrandMark } from '@/components/BrandMark';
import { IconTile } from '@/components/IconTile';
import { ListRow } from '@/components/ListRow';
import { Screen } from '@/components/screen/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useRepositoryQuery } from '@/hooks/useRepositoryQuery';
import { useServices } from '@/hooks/useServices';

import { DataSection } from './DataSection';
import { loadRecordCounts } from './loadRecordCounts';
import { PreferencesCard } from './PreferencesCard';
import { RowGroup } from './RowGroup';

export function SettingsScreen({ navigation }) {
  const { appVersion } = useServices();
  const query = useRepositoryQuery(loadRecordCounts);
  const counts = query.data;

  return (
    <Screen isTab title="Settings" query={query}>
      {counts && (
        <>
          <PreferencesCard counts={counts} />
          <DataSection counts={counts} />
          <SectionHeader title="About" />
          <RowGroup>
            <ListRow
              aria-label="How figures are calculated"
              leading={<IconTile icon="calculator" tone="warning" />}
              title="How figures are calculated"
              hasChevron
              onPress={() => navigation.navigate('Calculations')}
            />
            <ListRow
              leading={<BrandMark size={40} />}
              title="Spendlight"
              trailing={<AppText color="textSecondary">{`Version ${appVersion}`}</AppText>}
            />
          </RowGroup>
        </>
      )}
    </Screen>
  );
}
