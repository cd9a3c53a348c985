import {describeAssetState} from '@utils/describeAssetState';

const ASSET = {
  status: 'available',
  lastCheckAt: '2030-06-10T08:00:00Z',
  nextDueAt: '2030-06-14T08:00:00Z',
  returnedToServiceAt: null,
};

beforeEach(() => jest.useFakeTimers({now: new Date('2030-06-13T08:00:00Z')}));

test.each([
  ['is checked and in date', {}, {text: 'Check due tomorrow'}],
  [
    'is past its due date',
    {nextDueAt: '2030-06-12T08:00:00Z'},
    {text: 'Check overdue', isUrgent: true},
  ],
  [
    'returned to service after its last check',
    {returnedToServiceAt: '2030-06-12T08:00:00Z'},
    {text: 'Re-check due', isUrgent: true},
  ],
])('describes an asset that %s', (_name, overrides, expectedState) => {
  expect(describeAssetState({...ASSET, ...overrides})).toEqual(expectedState);
});
