const buildCondition = (score, fields) => ({
  score,
  aiScore: null,
  notes: '',
  photoKeys: [],
  ...fields,
});

export const INSPECTION_KEY = 'inspection:saw:tools';
export const ISSUE_KEY = 'issue:saw';
export const LOAN_KEY = 'loan:new';
export const RETURN_KEY = 'loanReturn:loan';

export const buildInspectionDraft = (value, note = '') => ({
  assetId: 'saw',
  checklist: {
    items: [
      {id: 'guard', label: 'Guard closes', type: 'pass_fail', critical: true},
    ],
  },
  answersByItemId: {guard: {value, note, photoKeys: ['guard-photo']}},
  condition: buildCondition(null),
});

export const buildIssueDraft = (severity, description = 'Blade cracked') => ({
  assetId: 'saw',
  severity,
  description,
  photoKeys: [],
});

export const buildLoanDraft = sawScore => ({
  assetIds: ['saw', 'drill'],
  conditionsById: {saw: buildCondition(sawScore), drill: buildCondition(4)},
});

export const buildReturnDraft = score => ({
  additionalLoanIds: [],
  conditionsById: {loan: buildCondition(score, {assetId: 'saw'})},
});

/** `[kind, key, draft]` for each kind of draft that finds the asset `saw` unsafe. */
export const BLOCKING_DRAFTS = [
  ['inspection', INSPECTION_KEY, buildInspectionDraft('fail')],
  ['issue', ISSUE_KEY, buildIssueDraft('critical')],
  ['loan', LOAN_KEY, buildLoanDraft(1)],
  ['return', RETURN_KEY, buildReturnDraft(1)],
];
