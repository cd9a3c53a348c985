/** Returns the numbered steps. Before a file is read, a register is expected to have values to map. */
export const listSteps = ({kind, result}) => {
  const hasValues = result
    ? result.statusValues.length + result.siteValues.length > 0
    : kind === 'assets';
  return ['file', 'columns', ...(hasValues ? ['values'] : []), 'review'];
};

/** Returns undefined before the first step, and for a `flow.step` that is not numbered. */
export const findPreviousStep = flow => {
  const steps = listSteps(flow);
  return steps[steps.indexOf(flow.step) - 1];
};

export const getNextStep = flow =>
  flow.step === 'columns' && listSteps(flow).includes('values')
    ? 'values'
    : 'review';
