import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/theme';
import { matchesSearch } from '@/domain/names';

import { AppText } from '../AppText';
import { SearchField } from '../fields/SearchField';
import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { Sheet } from './Sheet';
import { ChannelIcon } from '../ChannelIcon';

const MAX_UNSEARCHED_OPTION_COUNT = 12;

/**
 * Closes and calls onSelect with the chosen option's value. options is
 * [{ value, label, description?, icon?, tone?, source? }], where source is a ChannelIcon source.
 * With `value` the options are radio buttons, and without it they are actions.
 */
export function OptionSheet({ title, footer, onClose, onSelect, ...listProps }) {
  function handleSelect(value) {
    onClose();
    onSelect(value);
  }

  return (
    <Sheet title={title} footer={footer} onClose={onClose} hasOwnScrollView>
      <OptionList {...listProps} onSelect={handleSelect} />
    </Sheet>
  );
}

function OptionList({ options, value, onSelect }) {
  const [searchText, setSearchText] = useState('');
  const visibleOptions = options.filter(({ label, description = '' }) =>
    matchesSearch(`${label} ${description}`, searchText),
  );

  function renderOption({ item: option }) {
    const isSelected = option.value === value;
    return (
      <ListRow
        {...(value !== undefined && { role: 'radio', 'aria-checked': isSelected })}
        aria-label={option.label}
        accessibilityHint={option.description}
        leading={<OptionIcon option={option} />}
        title={option.label}
        subtitle={option.description}
        trailing={isSelected && <Icon name="checkmark-circle" size={24} color="primary" />}
        onPress={() => onSelect(option.value)}
      />
    );
  }

  return (
    <>
      {options.length > MAX_UNSEARCHED_OPTION_COUNT && (
        <View style={styles.search}>
          <SearchField label="Search" value={searchText} onChange={setSearchText} />
        </View>
      )}
      <FlatList
        data={visibleOptions}
        keyExtractor={(option) => String(option.value)}
        renderItem={renderOption}
        initialNumToRender={MAX_UNSEARCHED_OPTION_COUNT + 2}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          searchText ? (
            <AppText color="textSecondary" align="center" style={styles.emptyMessage}>
              Nothing matches. Try fewer letters.
            </AppText>
          ) : null
        }
      />
    </>
  );
}

function OptionIcon({ option: { source, icon, tone } }) {
  if (source) return <ChannelIcon source={source} />;
  return icon ? <IconTile icon={icon} tone={tone} /> : null;
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingHorizontal: SPACING.lg, gap: SPACING.xs },
  emptyMessage: { paddingVertical: SPACING.xl },
});
