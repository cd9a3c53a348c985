import {buildLendEntries} from '@domain/lendDraft';
import {buildReturnEntry} from '@domain/returnDraft';
import {applyOverlays} from '@domain/overlays';

const DUE_AT = '2027-01-11T15:30:00.000Z';
const SIGNATURE = {key: 'signature', pointCount: 40};
const TERMS = {
  borrowerUserId: 'sam',
  dueAt: DUE_AT,
  issuedBy: 'priya',
};
const LOAN = {id: 'loan', assetId: 'saw', borrowerUserId: 'sam', dueAt: DUE_AT};

const buildCondition = (score = 4) => ({
  score,
  aiScore: null,
  notes: '',
  photoKeys: ['photo'],
});

const buildReturn = ({score, assetLoans = [LOAN]} = {}) =>
  buildReturnEntry(
    {...LOAN, condition: buildCondition(score)},
    {signature: SIGNATURE, signerId: 'sam', assetLoans},
  );

const getLocalStatus = (serverStatus, {overlays}) =>
  applyOverlays(
    {id: 'saw', status: serverStatus},
    overlays.filter(overlay => overlay.entity === 'asset'),
  ).status;

test('an unsent loan shows the asset on loan', () => {
  const [entry] = buildLendEntries(
    [{asset: {id: 'saw'}, condition: buildCondition()}],
    TERMS,
    SIGNATURE,
  );

  expect(getLocalStatus('available', entry)).toBe('on_loan');
});

test('an unsent return shows the asset available', () => {
  expect(getLocalStatus('on_loan', buildReturn())).toBe('available');
});

test('an unsent return keeps a blocked asset out of service', () => {
  expect(getLocalStatus('out_of_service', buildReturn())).toBe(
    'out_of_service',
  );
});

test('an unsent return with score 1 shows the asset out of service', () => {
  expect(getLocalStatus('on_loan', buildReturn({score: 1}))).toBe(
    'out_of_service',
  );
});

test('an unsent return keeps the asset on loan if a conflicting loan is open', () => {
  const entry = buildReturn({assetLoans: [LOAN, {...LOAN, id: 'conflicting'}]});

  expect(getLocalStatus('on_loan', entry)).toBe('on_loan');
});

test('a return depends on the outbox entry of its loan', () => {
  expect(buildReturn().dependencyId).toBe('loan');
});

describe('with a refused photo', () => {
  const expectedCondition = {
    ...buildCondition(),
    refusalReason: 'photo_unrelated',
  };
  const condition = {...expectedCondition, refusedPhotoIndex: 0};

  test('a loan sends the reason', () => {
    const [{body}] = buildLendEntries(
      [{asset: {id: 'saw'}, condition}],
      TERMS,
      SIGNATURE,
    );

    expect(body.outCondition).toEqual(expectedCondition);
  });

  test('a return sends the reason', () => {
    const {body} = buildReturnEntry(
      {...LOAN, condition},
      {signature: SIGNATURE, signerId: 'sam', assetLoans: [LOAN]},
    );

    expect(body.returnCondition).toEqual(expectedCondition);
  });
});
