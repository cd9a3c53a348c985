import {parseTextAnswer} from '@screens/MainStack/Inspections/inspectionDraft';

test.each([
  [' nail ', 'nail'],
  ['na', 'NA'],
  [' ', null],
])('the text %j is the answer %j', (text, expectedValue) => {
  expect(parseTextAnswer(text)).toBe(expectedValue);
});
