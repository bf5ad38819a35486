import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

/** returnRouteName is the stack route that the channel form returns to. */
export function NoChannelState({ returnRouteName }) {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="grid-outline"
      title="Add a channel first"
      message="Plans and scenarios are about the places where you advertise, such as Meta or Google Search."
    >
      <Button
        label="Add channel"
        isFlexible
        onPress={() => navigation.navigate('ChannelForm', { returnRouteName })}
      />
    </EmptyState>
  );
}
