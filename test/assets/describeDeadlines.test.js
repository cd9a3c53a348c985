import {listRestrictions} from '@domain/restrictions';
import {
  describeEarliestCertificate,
  describeNextCheck,
} from '@screens/MainStack/Assets/Register/describeDeadlines';
import {buildAsset, buildSchedule} from '../fakes/assets';

const NOW_MS = Date.parse('2030-06-14T08:00:00Z');

beforeEach(() => jest.useFakeTimers({now: NOW_MS}));

test.each([
  [{nextDueAt: '2030-06-14T13:00:00Z'}, {text: 'Today, 14:00'}],
  [{nextDueAt: '2030-06-15T13:00:00Z'}, {text: 'Tomorrow'}],
  [{nextDueAt: '2030-06-19T13:00:00Z'}, {text: 'Wed 19 Jun'}],
  [{nextDueAt: '2030-06-14T07:00:00Z'}, {text: 'Overdue', isUrgent: true}],
  [{nextDueAt: '2030-06-06T13:00:00Z'}, {text: '8 days late', isUrgent: true}],
  [{nextDueAt: '2030-06-06T13:00:00Z', isUseBased: true}, {text: 'Before use'}],
  [{lastPassedAt: null}, {text: 'Before use'}],
  [{dueReason: 'lapsed'}, {text: 'Before use'}],
])('the schedule %j reads %j', (schedule, expectedCell) => {
  const asset = buildAsset({schedules: [buildSchedule(schedule)]});
  const restrictions = listRestrictions(asset, {at: NOW_MS});

  expect(
    describeNextCheck(asset, {restrictions, timeZone: 'Europe/London'}),
  ).toEqual(expectedCell);
});

const VALID = {
  certificateId: 'valid',
  expiresOn: '2031-01-04',
  expiresAt: '2031-01-05T00:00:00Z',
};
const EXPIRED = {
  certificateId: 'expired',
  expiresOn: '2030-01-04',
  expiresAt: '2030-01-05T00:00:00Z',
};
const MISSING = {
  certificateId: null,
  expiresAt: null,
  requiredAt: '2030-06-01T00:00:00Z',
};

test.each([
  ['no certificate', [], {text: ''}],
  ['a valid certificate', [VALID], {text: '4 Jan 2031'}],
  [
    'an expired certificate',
    [VALID, EXPIRED],
    {text: 'Expired 4 Jan', isUrgent: true},
  ],
  [
    'a missing certificate',
    [VALID, MISSING],
    {text: 'None yet', isUrgent: true},
  ],
])(
  'the certificate cell for %s',
  (_description, certificates, expectedCell) => {
    expect(describeEarliestCertificate(buildAsset({certificates}))).toEqual(
      expectedCell,
    );
  },
);
