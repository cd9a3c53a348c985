import {
  buildVisitBody,
  findSuggestedType,
  getCertificateState,
  suggestExpiryDate,
} from '@domain/certificates';

const TYPES = ['lifting_people', 'lifting_other', 'harness'].map(
  starterKey => ({starterKey}),
);

test.each([
  ['Access platforms', 'lifting_people'],
  ['Scissor lifts', 'lifting_people'],
  ['Lifting accessories', 'lifting_people'],
  ['Lift trucks', 'lifting_other'],
  ['Telehandlers', 'lifting_other'],
  ['Harnesses', 'harness'],
  ['Computer accessories', undefined],
  ['Ladders', undefined],
])('the suggestion for the category %s is %s', (name, expectedKey) => {
  expect(findSuggestedType({name}, TYPES)?.starterKey).toBe(expectedKey);
});

test('a category with a requirement gets no suggestion', () => {
  const category = {name: 'Lift trucks', certificateRequirements: [{}]};

  expect(findSuggestedType(category, TYPES)).toBeUndefined();
});

test.each([
  [6, '2027-02-28'],
  [null, ''],
])(
  'an interval of %s months from 31 August suggests "%s"',
  (intervalMonths, expectedDate) => {
    expect(suggestExpiryDate('2026-08-31', {intervalMonths})).toBe(
      expectedDate,
    );
  },
);

test.each([
  [{isCurrent: true, expiresOn: '2030-06-10'}, 'valid'],
  [{isCurrent: true, expiresOn: '2030-06-09'}, 'expired'],
  [{isCurrent: false}, 'superseded'],
  [{voidedAt: '2030-06-01T08:00:00Z'}, 'voided'],
])('the state of %j on 10 June is %s', (certificate, expectedState) => {
  expect(getCertificateState(certificate, '2030-06-10')).toBe(expectedState);
});

test('a visit sends only the exceptions of its selected assets', () => {
  const exception = {
    expiresOn: '',
    reference: 'R-2',
    defects: [{key: 'a', description: 'Cut', kind: 'dangerous', fixBy: ''}],
  };

  const {assets} = buildVisitBody({
    assetIds: ['hoist', 'sling'],
    exceptionsByAssetId: {sling: exception, shackle: exception},
  });

  expect(assets).toEqual([
    {assetId: 'hoist'},
    {
      assetId: 'sling',
      reference: 'R-2',
      defects: [{description: 'Cut', kind: 'dangerous'}],
    },
  ]);
});
