import {getVerificationOutcome} from '@screens/MainStack/Audit/verificationOutcome';

const VALID_RESULT = {
  isChainValid: true,
  isCheckpointValid: true,
  areRecordsValid: true,
  storedHeadStatus: 'matches',
  printedHeadStatus: null,
};

test.each([
  [{}, 'valid'],
  [{isChainValid: false, printedHeadStatus: 'matches'}, 'invalid'],
  [{isChainValid: false, isCheckpointValid: false}, 'checkpoint_invalid'],
  [{isChainValid: false, storedHeadStatus: 'differs'}, 'rebuilt'],
  [{isChainValid: false, storedHeadStatus: 'after_head'}, 'shortened'],
  [{areRecordsValid: false, printedHeadStatus: 'matches'}, 'mismatches'],
  [{printedHeadStatus: 'differs'}, 'differs'],
  [{storedHeadStatus: 'unavailable'}, 'heads_unavailable'],
])('a result with %j has the outcome %s', (overrides, expectedOutcome) => {
  expect(getVerificationOutcome({...VALID_RESULT, ...overrides})).toBe(
    expectedOutcome,
  );
});
