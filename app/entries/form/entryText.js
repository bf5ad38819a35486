import { RESULT_TYPES } from '@/constants/options';
import { sumEntries } from '@/domain/entries/entries';

export function getFormTitle(entryType, isEditing) {
  return `${isEditing ? 'Edit' : 'Add'} ${entryType}`;
}

/** Describes the sum of entries of one category or type: "$19.99", or "4 sales · $300.00". */
export function describeEntriesTotal(entries, { formatCountOf, formatMoney }) {
  const { entryType, amountCents, type, quantity, revenueCents } = sumEntries(entries);
  if (entryType === 'spend') return formatMoney(amountCents);

  const quantityText = formatCountOf(quantity, RESULT_TYPES[type].singular);
  return revenueCents === null ? quantityText : `${quantityText} · ${formatMoney(revenueCents)}`;
}
