import { useNavigation } from '@react-navigation/native';

import { Button } from '../Button';

/** "Add spend" and "Add result", for a Row. params are passed on to the entry form. */
export function AddEntryButtons({ params, icon }) {
  const navigation = useNavigation();
  const openForm = (entryType) => navigation.navigate('EntryForm', { ...params, entryType });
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
