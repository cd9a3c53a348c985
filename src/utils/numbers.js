const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;

/** Parses a typed number with a decimal point or a decimal comma. Returns null for anything else. */
export const parseDecimal = text => {
  const trimmedText = String(text ?? '')
    .trim()
    .replace('−', '-');
  return DECIMAL_PATTERN.test(trimmedText)
    ? Number(trimmedText.replace(',', '.'))
    : null;
};

export const formatCount = count => count.toLocaleString('en-GB');

/** "85 m" or "2.0 km" */
export const formatDistance = metres =>
  metres < 1000
    ? `${Math.round(metres)} m`
    : `${(metres / 1000).toFixed(1)} km`;

/** True for text such as "1,250", whose comma may separate thousands or decimals. */
export const isAmbiguousDecimal = text =>
  /^[+-]?[1-9]\d{0,2},\d{3}$/.test(text.trim());

export const clampNumber = (value, min, max) =>
  Math.min(max, Math.max(min, value));
