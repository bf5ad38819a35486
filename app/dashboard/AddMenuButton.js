import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { FloatingButton } from '@/components/FloatingButton';
import { OptionSheet } from '@/components/overlay/OptionSheet';

const OPTIONS = [
  {
    value: 'dailyLog',
    label: 'Daily log',
    description: 'One day, every campaign, one save',
    icon: 'calendar',
    tone: 'info',
  },
  {
    value: 'spend',
    label: 'Add spend',
    description: 'Media, creative or agency costs',
    icon: 'megaphone',
    tone: 'spend',
  },
  {
    value: 'result',
    label: 'Add result',
    description: 'Sales, leads, clicks or impressions',
    icon: 'cart',
    tone: 'success',
  },
];

export function AddMenuButton() {
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(value) {
    if (value === 'dailyLog') navigation.navigate('DailyLog');
    else navigation.navigate('EntryForm', { entryType: value });
  }

  return (
    <>
      <FloatingButton label="Add figures" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <OptionSheet
          title="Add figures"
          options={OPTIONS}
          onSelect={handleSelect}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
