import {
  classifyReading,
  computeDistanceM,
  isLocationVerified,
} from '@domain/geofence';
import {SITE} from '../assignments/support';
import ruleCases from '../rule-cases.json';
import {READINGS} from './support';

test.each(ruleCases.geofence)(
  'distance: $name',
  ({site, position, expectedDistanceM}) => {
    expect(Math.round(computeDistanceM(position, site))).toBe(
      expectedDistanceM,
    );
  },
);

test.each(ruleCases.geofence)(
  'verification: $name',
  ({site, position, expectedVerified}) => {
    expect(isLocationVerified(position, site)).toBe(expectedVerified);
  },
);

test.each([
  [1800, 'outside'],
  [1900, 'inaccurate'],
])(
  'a position 2 km away with an accuracy of %d m is %s',
  (accuracyM, expectedOutcome) => {
    const position = {...READINGS.outside.position, accuracyM};

    expect(classifyReading({position}, SITE)).toBe(expectedOutcome);
  },
);
