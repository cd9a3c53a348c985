import {createInspectionDraft} from '@domain/inspectionDraft';
import {EMPTY_ANSWER, EMPTY_CONDITION} from '@domain/inspectionRules';
import {ASSET, SITE} from '../assignments/support';

export const NOW = '2030-06-13T09:00:00.000Z';
export const CHECKLIST = {
  templateId: 'tools',
  version: 1,
  name: 'Power tool check',
  items: [
    {id: 'guard', label: 'Guard closes', type: 'pass_fail', critical: true},
    {id: 'vents', label: 'Vents clear', type: 'pass_fail', critical: false},
  ],
};

const buildReading = overrides => ({
  position: {lat: SITE.lat, lng: SITE.lng, accuracyM: 8, ...overrides},
});

/** One reading for each outcome at `SITE`. `outside` is 2 km north of it. */
export const READINGS = {
  verified: buildReading(),
  outside: buildReading({lat: SITE.lat + 0.018}),
  inaccurate: buildReading({accuracyM: 900}),
  mocked: buildReading({isMocked: true}),
  denied: {errorCode: 'location_denied'},
  timeout: {errorCode: 'location_timeout'},
};

/** Returns a draft of `CHECKLIST` for `ASSET`. By default both items pass and the condition is Good. */
export const buildDraft = ({
  guard = 'pass',
  vents = 'pass',
  score = 4,
  ...overrides
} = {}) => ({
  ...createInspectionDraft({asset: ASSET, checklist: CHECKLIST}),
  id: '6f1c1c1e-5a55-4b6f-9d53-0c6f3f1b7a10',
  answersByItemId: {
    guard: {...EMPTY_ANSWER, value: guard, note: 'Sticks open'},
    vents: {...EMPTY_ANSWER, value: vents, note: 'Full of dust'},
  },
  condition: {...EMPTY_CONDITION, score},
  ...overrides,
});
