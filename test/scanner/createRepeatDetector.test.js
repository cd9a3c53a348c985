import {createRepeatDetector} from '@components/Scanner/createRepeatDetector';

const classifyReads = reads => {
  const isRepeat = createRepeatDetector();
  return reads.map(([code, nowMs]) => isRepeat(code, nowMs));
};

test('a code that stays in view is new only once', () => {
  expect(
    classifyReads([
      ['A', 0],
      ['A', 1500],
      ['A', 3000],
    ]),
  ).toEqual([false, true, true]);
});

test('two codes that alternate are each new once', () => {
  expect(
    classifyReads([
      ['A', 0],
      ['B', 150],
      ['A', 300],
    ]),
  ).toEqual([false, false, true]);
});

test('a code is new again after 2 s out of view', () => {
  expect(
    classifyReads([
      ['A', 0],
      ['A', 2000],
    ]),
  ).toEqual([false, false]);
});
