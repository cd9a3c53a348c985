const OUTCOMES_BY_STORED_HEAD_STATUS = {
  differs: 'rebuilt',
  after_head: 'shortened',
};

/** Returns the most serious finding of a completed verification. */
export const getVerificationOutcome = result => {
  if (!result.isCheckpointValid) {
    return 'checkpoint_invalid';
  }
  if (!result.isChainValid) {
    return OUTCOMES_BY_STORED_HEAD_STATUS[result.storedHeadStatus] ?? 'invalid';
  }
  if (!result.areRecordsValid) {
    return 'mismatches';
  }
  if (result.printedHeadStatus) {
    return result.printedHeadStatus;
  }
  return result.storedHeadStatus === 'unavailable'
    ? 'heads_unavailable'
    : 'valid';
};
