import { ZERO_DECIMAL_CURRENCIES } from '@/constants/currencies';

const NULL_TEXT = '—';
const MINUS_SIGN = '−';
const COMPACT_UNITS = [
  { divisor: 1e12, suffix: 'T' },
  { divisor: 1e9, suffix: 'B' },
  { divisor: 1e6, suffix: 'M' },
  { divisor: 1e3, suffix: 'K' },
];

/** Returns number formatting functions for a locale and currency. Each renders null as a dash. */
export function createNumberFormatter({ languageTag, decimalSeparator, currency }) {
  const formatCurrency = createCachedFormat(languageTag, { style: 'currency', currency });
  const formatDecimal = createCachedFormat(languageTag, { style: 'decimal' });
  const isZeroDecimal = ZERO_DECIMAL_CURRENCIES.has(currency);

  /** The exact amount, for entry rows, forms and tables. */
  function formatMoney(cents) {
    const roundedCents = Math.round(cents);
    return formatCurrency(roundedCents / 100, isZeroDecimal && roundedCents % 100 === 0 ? 0 : 2);
  }

  /** For tiles and cards: no ".00", whole units from 1,000, and abbreviated from 1,000,000. */
  function formatMoneyShort(cents) {
    const roundedCents = Math.round(cents);
    const units = roundedCents / 100;
    if (Math.abs(units) >= 999_999.5) return formatAbbreviated(units, formatCurrency, 1);
    return formatCurrency(units, Math.abs(units) >= 1000 || roundedCents % 100 === 0 ? 0 : 2);
  }

  /** For axis ticks: abbreviated from 1,000. */
  function formatMoneyTick(cents) {
    return cents >= 100_000
      ? formatAbbreviated(cents / 100, formatCurrency, 2)
      : formatMoneyShort(cents);
  }

  /** Shows one decimal only for a fractional count, which only projections produce. */
  function formatCount(count) {
    return formatDecimal(count, countSignificantDecimals(count, 1));
  }

  function formatCountShort(count) {
    return Math.abs(count) >= 999_999.5
      ? formatAbbreviated(count, formatDecimal, 1)
      : formatCount(count);
  }

  function formatRatio(ratio) {
    return formatDecimal(ratio, 2);
  }

  function formatRatioShort(ratio) {
    return Math.abs(ratio) >= 10_000
      ? formatAbbreviated(ratio, formatDecimal, 1)
      : formatRatio(ratio);
  }

  /** Formats the fraction 0.47 as "47%". */
  function formatPercent(fraction, decimalCount = 0) {
    const percent = fraction * 100;
    if (Math.abs(percent) >= 100_000) return `${formatAbbreviated(percent, formatDecimal, 1)}%`;
    return `${formatDecimal(percent, decimalCount)}%`;
  }

  const exactFormats = { money: formatMoney, count: formatCount, ratio: formatRatio };
  const shortFormats = {
    money: formatMoneyShort,
    count: formatCountShort,
    ratio: formatRatioShort,
  };
  const zeroAmountText = formatCurrency(0, 0);

  return {
    currencySymbol: zeroAmountText.replace(/[\p{Nd}\s\u200e\u200f\u061c]/gu, ''),
    formatMoney: allowNull(formatMoney),
    formatMoneyShort: allowNull(formatMoneyShort),
    formatMoneyTick,
    formatCount: allowNull(formatCount),
    formatRatio: allowNull(formatRatio),
    formatPercent: allowNull(formatPercent),
    /** unit is a METRICS unit: 'money', 'count' or 'ratio'. */
    formatValue: allowNull((value, unit) => exactFormats[unit](value)),
    formatValueShort: allowNull((value, unit) => shortFormats[unit](value)),
    /** Prefixes + or − to formatMagnitude(|value|), unless the value displays as zero. */
    formatSigned: allowNull((value, formatMagnitude) => {
      const magnitudeText = formatMagnitude(Math.abs(value));
      if (magnitudeText === formatMagnitude(0)) return magnitudeText;
      return `${value > 0 ? '+' : MINUS_SIGN}${magnitudeText}`;
    }),
    /** The editable text of a stored amount: ungrouped, and empty for null. */
    formatAmountInput(cents) {
      if (cents === null) return '';
      const decimalCount = isZeroDecimal && cents % 100 === 0 ? 0 : 2;
      return (cents / 100).toFixed(decimalCount).replace('.', decimalSeparator);
    },
  };
}

function allowNull(format) {
  return (value, option) => (value === null ? NULL_TEXT : format(value, option));
}

/** Returns format(value, decimalCount), with one Intl.NumberFormat per decimalCount. */
function createCachedFormat(languageTag, options) {
  const formats = [];
  return (value, decimalCount) => {
    formats[decimalCount] ??= new Intl.NumberFormat(languageTag, {
      ...options,
      minimumFractionDigits: decimalCount,
      maximumFractionDigits: decimalCount,
    });
    // Rounding comes first because iOS and Android round halves differently.
    return formats[decimalCount].format(roundToDecimals(value, decimalCount));
  };
}

function roundToDecimals(value, decimalCount) {
  const factor = 10 ** decimalCount;
  // toPrecision removes binary error, which would round 1.005 down.
  const rounded = Math.round(Number((value * factor).toPrecision(15))) / factor;
  // Intl formats -0 with a minus sign.
  return rounded === 0 ? 0 : rounded;
}

function countSignificantDecimals(value, maxDecimalCount) {
  return String(roundToDecimals(value, maxDecimalCount)).split('.')[1]?.length ?? 0;
}

/** Hermes on iOS ignores notation: 'compact', so the suffix is inserted after the last digit. */
function formatAbbreviated(value, format, maxDecimalCount) {
  // The 0.99995 factor selects the larger unit for a value that would round up to 1,000.
  const { divisor, suffix } = COMPACT_UNITS.find(
    (unit) => Math.abs(value) >= unit.divisor * 0.99995,
  );
  const quotient = value / divisor;
  const text = format(quotient, countSignificantDecimals(quotient, maxDecimalCount));
  return text.replace(/(\p{Nd})(\P{Nd}*)$/u, `$1${suffix}$2`);
}
