import {describeReturnReview} from '@screens/MainStack/Loans/describeReturnReview';

test.each([
  [
    {score: 2},
    'Saw came back worse. Lent as 4 of 5, Good. Returned as 2 of 5, Poor.',
  ],
  [
    {score: 4, refusalReason: 'photo_unrelated'},
    'Check what came back. The return photo does not look like Saw.',
  ],
])(
  'describes the return condition %j',
  (returnCondition, expectedDescription) => {
    const loan = {
      outCondition: {score: 4},
      returnCondition,
      duplicateReturns: [],
    };

    const {issueParams} = describeReturnReview(loan, {id: 'saw', name: 'Saw'});

    expect(issueParams.description).toBe(expectedDescription);
  },
);
