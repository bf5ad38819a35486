import { useNavigation } from '@react-navigation/native';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Screen } from './Screen';

/** Replaces a detail screen whose record has been deleted. recordName is a noun, such as "Budget". */
export function MissingRecordScreen({ recordName }) {
  const navigation = useNavigation();
  return (
    <Screen title={recordName}>
      <EmptyState
        icon="trash-outline"
        badgeIcon="checkmark"
        tone="neutral"
        title={`${recordName} deleted`}
        message="It is no longer part of your figures."
      >
        <Button label="Go back" isFlexible onPress={() => navigation.goBack()} />
      </EmptyState>
    </Screen>
  );
}
