import { RESULT_TYPES } from '@/constants/options';
import { sumBy } from '@/domain/metrics';

export function getFormTitle(entryType, isEditing) {
  return `${isEditing ? 'Edit' : 'Add'} ${entryType}`;
}

/** Describes the sum of entries of one category or type: "$19.99", or "4 sales · $300.00". */
export function describeEntriesTotal(entries, { formatCountOf, formatMoney }) {
  const sumField = (field) => sumBy(entries, (entry) => entry[field]);
  const { entryType, type, revenueCents } = entries[0];
  if (entryType === 'spend') return formatMoney(sumField('amountCents'));

  const quantityText = formatCountOf(sumField('quantity'), RESULT_TYPES[type].singular);
  if (revenueCents === null) return quantityText;
  return `${quantityText} · ${formatMoney(sumField('revenueCents'))}`;
}
