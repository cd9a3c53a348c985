import {
  computeDistanceM,
  computeResult,
  isItemFailed,
  isLocationVerified,
} from '@domain/inspectionRules';
import ruleCases from '../rule-cases.json';

test.each(ruleCases.geofence)(
  'geofence: $name',
  ({site, position, expectedDistanceM, expectedVerified}) => {
    expect(Math.round(computeDistanceM(position, site))).toBe(
      expectedDistanceM,
    );
    expect(isLocationVerified(position, site)).toBe(expectedVerified);
  },
);

test.each(ruleCases.result)(
  'result: $name',
  ({item, value, expectedItemFailed, expectedResult}) => {
    expect(isItemFailed(item, value)).toBe(expectedItemFailed);
    expect(computeResult([{item, answer: {value}}])).toBe(expectedResult);
  },
);
