import {findUnconfirmedReading} from '@domain/inspectionDraft';
import {buildInspectionEntry} from '@domain/inspectionEntry';
import {EMPTY_ANSWER} from '@domain/inspectionRules';
import {findReadingFlag, recordMeterReading} from '@domain/meters';
import {SITE} from '../assignments/support';
import {buildAsset} from '../fakes/assets';
import {buildDraft} from '../inspections/support';
import ruleCases from '../rule-cases.json';

const FORKLIFT = buildAsset({
  meterReading: 4312,
  meterReadAt: '2027-01-08T06:00:00Z',
  meterUnit: 'hours',
});

const buildReadingDraft = answer =>
  buildDraft({
    checklist: {
      items: [{id: 'meter', type: 'number', unit: 'hours', isMeter: true}],
    },
    answersByItemId: {meter: {...EMPTY_ANSWER, ...answer}},
  });

test.each(ruleCases.meterReadings)(
  'plausibility: $name',
  ({reading, previous, expectedFlag}) => {
    expect(findReadingFlag(reading, previous)).toBe(expectedFlag);
  },
);

test('an unsent reading does not replace a later one from a pull', () => {
  const reading = {value: 4315, unit: 'hours', readAt: '2027-01-07T06:00:00Z'};

  expect(recordMeterReading(FORKLIFT, reading).meterReading).toBe(4312);
});

test.each([
  ['a lower reading', {value: 431}, 'meter_reading_lower'],
  ['a confirmed reading', {value: 431, confirmedReading: 431}, undefined],
  [
    'a reading changed after its confirmation',
    {value: 43, confirmedReading: 431},
    'meter_reading_lower',
  ],
  ['a meter marked N/A', {value: 'na'}, undefined],
])('the flag to confirm for %s', (_name, answer, expectedFlag) => {
  expect(
    findUnconfirmedReading(buildReadingDraft(answer), FORKLIFT)?.flag,
  ).toBe(expectedFlag);
});

test('the note of a confirmed reading is submitted', () => {
  const draft = buildReadingDraft({
    value: 3,
    confirmedReading: 3,
    note: 'New meter',
  });

  const {body} = buildInspectionEntry(draft, {
    asset: FORKLIFT,
    site: SITE,
    assignments: [],
    openIssues: [],
  });

  expect(body.answers[0].note).toBe('New meter');
});
