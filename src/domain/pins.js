export const PIN_LENGTH = 6;
export const MAX_PIN_ATTEMPT_COUNT = 5;

const MIN_DISTINCT_DIGIT_COUNT = 3;
// 123123, 123321, 112233 and 102030.
const REPETITION_PATTERNS = [
  /^(...)\1$/,
  /^(.)(.)(.)\3\2\1$/,
  /^(.)\1(.)\2(.)\3$/,
  /^.(.).\1.\1$/,
];
const KEYPAD_LINES = ['123', '456', '789', '147', '258', '369', '159', '357'];

/** Matches 123456, 987654, 567890 and 135791. */
const hasConstantStep = pin => {
  const digits = [...pin].map(Number);
  const steps = digits
    .slice(1)
    .map((digit, index) => (digit - digits[index] + 10) % 10);
  return new Set(steps).size === 1;
};

const isKeypadLine = digits =>
  KEYPAD_LINES.includes(digits) ||
  KEYPAD_LINES.includes([...digits].reverse().join(''));

export const isObviousPin = pin =>
  new Set(pin).size < MIN_DISTINCT_DIGIT_COUNT ||
  hasConstantStep(pin) ||
  REPETITION_PATTERNS.some(pattern => pattern.test(pin)) ||
  [pin.slice(0, 3), pin.slice(3)].every(isKeypadLine);
