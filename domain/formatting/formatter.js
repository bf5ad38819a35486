import { createDateFormatter } from './dateFormatting';
import { createNumberFormatter } from './numberFormatting';

/** options is { languageTag, decimalSeparator, currency, today }. */
export function createFormatter(options) {
  const numberFormatter = createNumberFormatter(options);
  return {
    ...numberFormatter,
    ...createDateFormatter(options),
    /** Formats a count with its English noun: "1 entry", "1,200 entries". */
    formatCountOf: (count, singular, plural = `${singular}s`) =>
      `${numberFormatter.formatCount(count)} ${count === 1 ? singular : plural}`,
  };
}
