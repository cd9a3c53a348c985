const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const AMBIGUOUS_DECIMAL_PATTERN = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const INTEGER_PATTERN = /^[+-]?(\d+|[1-9]\d{0,2}([,\s]\d{3})+)$/;

const normaliseNumberText = text =>
  String(text ?? '')
    .trim()
    .replace('−', '-');

/** True for text such as "1,250", whose comma may separate thousands or decimals. */
export const isAmbiguousDecimal = text =>
  AMBIGUOUS_DECIMAL_PATTERN.test(normaliseNumberText(text));

/** Parses a typed number with a decimal point or a decimal comma. Returns null for ambiguous or other text. */
export const parseDecimal = text => {
  const numberText = normaliseNumberText(text);
  return DECIMAL_PATTERN.test(numberText) && !isAmbiguousDecimal(numberText)
    ? Number(numberText.replace(',', '.'))
    : null;
};

/** Parses a typed integer, whose thousands may be separated by commas or spaces. Returns null for other text. */
export const parseInteger = text => {
  const numberText = normaliseNumberText(text);
  return INTEGER_PATTERN.test(numberText)
    ? Number(numberText.replace(/[,\s]/g, ''))
    : null;
};

export const formatCount = count => count.toLocaleString('en-GB');

/** "85 m" or "2.0 km" */
export const formatDistance = metres =>
  metres < 1000
    ? `${Math.round(metres)} m`
    : `${(metres / 1000).toFixed(1)} km`;

export const clampNumber = (value, min, max) =>
  Math.min(max, Math.max(min, value));
