import {buildNextLendDraft, markQueuedReturns} from '@domain/returnDraft';

test('only a loan whose return is in the outbox is sent with isReturnQueued', () => {
  const [returnedLoan, openLoan] = markQueuedReturns([
    {id: 'returned', kind: 'loan', body: {}},
    {id: 'open', kind: 'loan', body: {}},
    {
      id: 'return',
      kind: 'loanReturn',
      state: 'pending',
      dependencyId: 'returned',
    },
  ]);

  expect([returnedLoan.body, openLoan.body]).toEqual([
    {isReturnQueued: true},
    {},
  ]);
});

test('passing on carries the returned condition of each serviceable asset', () => {
  const condition = {score: 3, photoKeys: ['photo']};

  const draft = buildNextLendDraft([
    {assetId: 'saw', returnCondition: condition},
    {assetId: 'drill', returnCondition: {...condition, score: 1}},
  ]);

  expect(draft.assetIds).toEqual(['saw']);
  expect(draft.conditionsById).toEqual({saw: condition});
});
