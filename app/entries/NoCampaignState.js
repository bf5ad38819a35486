import { useNavigation, useRoute } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

/** Offers the campaign form, which starts on the optional date and returns to the current route. */
export function NoCampaignState({ date }) {
  const navigation = useNavigation();
  const { name: returnRouteName } = useRoute();
  return (
    <EmptyState
      icon="megaphone-outline"
      title="Start with a campaign"
      message="Spend and results belong to a campaign. Create one and you come straight back here."
    >
      <Button
        label="Create a campaign"
        isFlexible
        onPress={() => navigation.navigate('CampaignForm', { startDate: date, returnRouteName })}
      />
    </EmptyState>
  );
}
