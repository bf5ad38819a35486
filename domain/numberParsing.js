import { CURRENCY_NAMES } from '@/constants/currencies';

// The code point of zero in each script that a phone's number pad may produce.
const ZERO_CODE_POINTS = [0x0660, 0x06f0, 0x0966, 0x09e6, 0x0e50, 0x1040];
const BIDI_MARKS = /[\u200e\u200f\u061c\u202a-\u202e\u2066-\u2069]/g;
// Letters before a symbol are listed, so that the multiplier of "5k€" is refused, not dropped.
const CURRENCY_SYMBOL =
  /(?:US|CA|AU|NZ|HK|MX|NT|[ACRS])?\$|(?:CN|JP)?¥|E?£|[¤֏฿\u20a0-\u20c1]|kr\.?|zł|Kč|Ft|lei|Rp|RM|Rs\.?|Fr\.|円|元|원/;
// Codes come first, because the symbol "kr" is a prefix of the code KRW.
const CURRENCY_AFFIX = `(?:${Object.keys(CURRENCY_NAMES).join('|')}|${CURRENCY_SYMBOL.source})`;
const CURRENCY_PREFIX_OR_SUFFIX = new RegExp(`^${CURRENCY_AFFIX}\\s*|\\s*${CURRENCY_AFFIX}$`, 'i');
// "1.200,-" is a common way to write a whole amount in German, Dutch and the Nordic languages.
const WHOLE_AMOUNT_DASH = /[.,][-–]{1,2}$/;
// Groups of three (1,234,567) or Indian groups of two (12,34,567), with one separator throughout.
const GROUPED_INTEGER = /^[1-9]\d{0,2}([.,' ])(?:\d{3}\1)*\d{3}$|^[1-9]\d?,(?:\d{2},)+\d{3}$/;

/**
 * Parses typed text as { cents }, or returns { errorCode }: 'empty', 'negative', 'precision' or
 * 'syntax'. decimalSeparator is the device's, and only decides the ambiguous form "5,555".
 */
export function parseAmount(text, decimalSeparator) {
  const { errorCode, integerDigits, fractionDigits } = parseDecimal(text, decimalSeparator);
  if (errorCode) return { errorCode };
  if (fractionDigits.length > 2) return { errorCode: 'precision' };
  return { cents: Number(integerDigits + fractionDigits.padEnd(2, '0')) };
}

/** Parses typed text as { quantity }, or returns { errorCode } as parseAmount does. */
export function parseQuantity(text, decimalSeparator) {
  const { errorCode, integerDigits, fractionDigits } = parseDecimal(text, decimalSeparator);
  if (errorCode) return { errorCode };
  // "12.00" is 12, but "12.000" may mean 12,000 and is refused.
  if (!/^0{0,2}$/.test(fractionDigits)) return { errorCode: 'precision' };
  return { quantity: Number(integerDigits) };
}

function parseDecimal(text, decimalSeparator) {
  const numberText = normaliseCharacters(text)
    .trim()
    .replace(CURRENCY_PREFIX_OR_SUFFIX, '')
    .replace(WHOLE_AMOUNT_DASH, (suffix) => `${suffix[0]}00`);
  if (text.trim() === '') return { errorCode: 'empty' };
  // NFKC would read the superscript of "10²" as a third digit.
  if (/\p{No}/u.test(text)) return { errorCode: 'syntax' };
  if (/^[-−–].*\d/.test(numberText)) return { errorCode: 'negative' };

  // The Arabic decimal separator never groups digits, whatever the device's own is.
  const separator = text.includes('٫') ? '.' : normaliseCharacters(decimalSeparator);
  const decimalIndex = findDecimalIndex(numberText, separator);
  const integerText = numberText.slice(0, decimalIndex);
  const fractionDigits = numberText.slice(decimalIndex + 1);
  const isValid =
    /\d/.test(numberText) &&
    /^\d*$/.test(fractionDigits) &&
    (/^\d*$/.test(integerText) || GROUPED_INTEGER.test(integerText));
  if (!isValid) return { errorCode: 'syntax' };
  return { integerDigits: integerText.replace(/\D/g, ''), fractionDigits };
}

/** Returns the index of the decimal separator, or text.length when text has none. */
function findDecimalIndex(text, decimalSeparator) {
  const index = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const separator = text[index];
  const isRepeated = text.indexOf(separator) !== index;
  const isSingleGroup = /^\d+[.,]\d{3}$/.test(text) && separator !== decimalSeparator;
  return index === -1 || isRepeated || isSingleGroup ? text.length : index;
}

/** NFKC converts full-width digits and non-breaking spaces to ASCII. */
function normaliseCharacters(text) {
  return text
    .normalize('NFKC')
    .replace(BIDI_MARKS, '')
    .replace(/٫/g, '.')
    .replace(/[٬’]/g, "'")
    .replace(/[^ -~]/g, convertToAsciiDigit);
}

function convertToAsciiDigit(character) {
  const codePoint = character.codePointAt(0);
  const zeroCodePoint = ZERO_CODE_POINTS.find((zero) => zero <= codePoint && codePoint <= zero + 9);
  return zeroCodePoint === undefined ? character : String(codePoint - zeroCodePoint);
}
