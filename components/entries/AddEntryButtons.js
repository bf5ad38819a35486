import { useNavigation } from '@react-navigation/native';

import { getDefaultEntryDate } from '@/domain/entries/entryForm';
import { useToday } from '@/hooks/useEnvironment';

import { Button } from '../Button';

/** "Add spend" and "Add result", for a Row. The form starts inside the optional scope and range. */
export function AddEntryButtons({ scope, range, icon }) {
  const navigation = useNavigation();
  const date = getDefaultEntryDate(range, useToday());
  const openForm = (entryType) => navigation.navigate('EntryForm', { entryType, scope, date });
  return (
    <>
      <Button label="Add spend" icon={icon} isFlexible onPress={() => openForm('spend')} />
      <Button
        label="Add result"
        icon={icon}
        variant="secondary"
        isFlexible
        onPress={() => openForm('result')}
      />
    </>
  );
}
