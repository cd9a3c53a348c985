import {
  findBlockedAsset,
  getConfidenceLevel,
  selectListedMatches,
} from '@screens/MainStack/Identify/candidates';
import {buildAsset} from '../fakes/assets';

const NOW = {at: Date.parse('2030-06-13T08:00:00Z')};

const buildCandidate = (id, confidence, status = 'available') => ({
  asset: buildAsset({id, status}),
  confidence,
});

test('a match is listed from confidence 0.6', () => {
  const matches = [{confidence: 0.6}, {confidence: 0.599}];

  expect(selectListedMatches(matches)).toEqual([{confidence: 0.6}]);
});

test.each([
  [0.79, 'possible'],
  [0.8, 'likely'],
  [1, 'label'],
])('confidence %d has the level %s', (confidence, expectedLevel) => {
  expect(getConfidenceLevel({confidence})).toBe(expectedLevel);
});

test('an out-of-service candidate is reported at any confidence', () => {
  const selected = buildCandidate('a', 0.92);
  const other = buildCandidate('b', 0.62, 'out_of_service');

  expect(findBlockedAsset([selected, other], selected, NOW).id).toBe('b');
});

test('an out-of-service candidate is reported before a selection', () => {
  const candidates = [
    buildCandidate('a', 0.92),
    buildCandidate('b', 0.9, 'out_of_service'),
  ];

  expect(findBlockedAsset(candidates, undefined, NOW).id).toBe('b');
});

test('of two out-of-service candidates, the selected one is reported', () => {
  const other = buildCandidate('a', 0.92, 'out_of_service');
  const selected = buildCandidate('b', 0.62, 'out_of_service');

  expect(findBlockedAsset([other, selected], selected, NOW).id).toBe('b');
});
