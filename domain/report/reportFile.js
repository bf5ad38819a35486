const A4 = { width: 595, height: 842 };
const US_LETTER = { width: 612, height: 792 };
const US_LETTER_REGION = /-(US|CA|MX|PH|CL|CO)\b/;
const PAGE_MARGIN = 36;

/** Returns { width, height, margin } in points, for the paper of languageTag's region. */
export function getPageLayout(languageTag) {
  return { ...(US_LETTER_REGION.test(languageTag) ? US_LETTER : A4), margin: PAGE_MARGIN };
}

/** channel is null for all channels. Only the letters and digits of its name are kept. */
export function getReportFileName({ channel, range }, extension) {
  const nameWords = channel?.name.toLowerCase().match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const words = ['spendlight-report', ...nameWords, range.startDate, 'to', range.endDate];
  return `${words.join('-')}.${extension}`;
}
