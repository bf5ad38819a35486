import { CURRENCY_NAMES, DEFAULT_CURRENCY } from '@/constants/currencies';

/** currencyCode is the device's, which can be null or a withdrawn currency. */
export function getDefaultCurrency(currencyCode) {
  return currencyCode in CURRENCY_NAMES ? currencyCode : DEFAULT_CURRENCY;
}

/** Includes selectedCode, because a backup can hold a currency that has since been withdrawn. */
export function listCurrencyOptions(selectedCode) {
  const codes = new Set([...Object.keys(CURRENCY_NAMES), selectedCode]);
  return [...codes].map((code) => ({
    value: code,
    label: code in CURRENCY_NAMES ? `${code} · ${CURRENCY_NAMES[code]}` : code,
  }));
}
