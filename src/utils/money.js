// A comma before one or two final digits is a decimal separator, because some keypads have no point.
const AMOUNT_PATTERN = /^£?\s*(\d+|\d{1,3}(?:,\d{3})+)(?:[.,](\d{1,2}))?$/;

/** Parses a typed amount in pounds, such as "£1,250.50". Returns null for other text. */
export const parsePence = text => {
  const [, pounds, pence = ''] = text.trim().match(AMOUNT_PATTERN) ?? [];
  return pounds
    ? Number(pounds.replaceAll(',', '') + pence.padEnd(2, '0'))
    : null;
};

export const formatPence = pence =>
  (pence / 100).toLocaleString('en-GB', {style: 'currency', currency: 'GBP'});
