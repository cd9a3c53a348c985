import {findExpiryWindow} from '@domain/expiryWindows';
import {buildLendItem, isItemUnavailable} from '@domain/lendDraft';
import {describeUnavailability} from '@domain/loanRules';
import {
  listCurrentQualifications,
  listQualifiedUserIds,
} from '@domain/qualifications';
import {getReadiness, listRestrictions} from '@domain/restrictions';
import {buildAsset} from '../fakes/assets';
import ruleCases from '../rule-cases.json';

const buildQualification = (id, expiresOn, userId = 'dan') => ({
  id,
  userId,
  qualificationTypeId: 'cpcs',
  expiresOn,
});

describe.each(ruleCases.userRestrictions)(
  'shared case: $name',
  ({user, at, until, expectedRestrictions}) => {
    const listCaseRestrictions = () =>
      listRestrictions(buildAsset(), {
        at: Date.parse(at),
        until: until && Date.parse(until),
        user,
      });

    test('has the expected restrictions', () => {
      expect(listCaseRestrictions()).toEqual(expectedRestrictions);
    });

    test('changes no readiness', () => {
      expect(getReadiness(listCaseRestrictions())).toBe('ready');
    });
  },
);

describe('a loan of an asset that needs a qualification', () => {
  const buildItem = (qualifications, dueAt = '2030-06-14T16:00:00Z') =>
    buildLendItem(buildAsset({name: 'Telehandler'}), {
      issues: [],
      at: Date.parse('2030-06-13T08:00:00Z'),
      intendedLoan: {until: Date.parse(dueAt), ownPeriods: []},
      user: {
        requiredTypeIds: ['cpcs', 'npors'],
        qualifications,
        timeZone: 'Europe/London',
        name: 'Dan Price',
        typesById: {cpcs: {name: 'CPCS card'}, npors: {name: 'NPORS card'}},
      },
    });

  test('is refused on an expired card', () => {
    expect(
      isItemUnavailable(buildItem([buildQualification('card', '2030-06-12')])),
    ).toBe(true);
  });

  test('says what is missing', () => {
    const {asset, restrictions, user} = buildItem([]);

    expect(describeUnavailability(asset, restrictions, user)).toBe(
      'Telehandler needs a qualification. Dan Price has no CPCS card or NPORS card on record.',
    );
  });

  test('does not deny a card that the device has not pulled', () => {
    const {asset, restrictions, user} = buildItem([]);

    expect(
      describeUnavailability(asset, restrictions, {...user, isUnsynced: true}),
    ).toBe(
      'Telehandler needs a qualification. This device needs a signal to check whether Dan Price holds the CPCS card or NPORS card.',
    );
  });

  test('shows a card that expires during the loan above the signature', () => {
    expect(
      buildItem(
        [buildQualification('card', '2030-08-20')],
        '2030-09-01T16:00:00Z',
      ).shownRestrictions,
    ).toMatchObject([
      {
        code: 'qualification_due',
        description: 'CPCS card, valid to 20 Aug 2030',
      },
    ]);
  });

  test('does not show a card that expires after the loan', () => {
    expect(
      buildItem([buildQualification('card', '2030-06-20')]).shownRestrictions,
    ).toEqual([]);
  });
});

test('a renewal replaces the card that it outlasts', () => {
  const renewal = buildQualification('renewal', '2035-01-01');

  expect(
    listCurrentQualifications([
      renewal,
      buildQualification('old', '2030-01-01'),
    ]),
  ).toEqual([renewal]);
});

test('a user is qualified until the end of the expiry date', () => {
  const qualifications = [
    buildQualification('a', '2030-06-13', 'dan'),
    buildQualification('b', '2030-06-12', 'ola'),
  ];

  expect(
    listQualifiedUserIds(qualifications, {
      typeIds: ['cpcs'],
      today: '2030-06-13',
    }),
  ).toEqual(['dan']);
});

test.each([
  ['2030-02-28', -1],
  ['2030-03-01', 30],
  ['2030-03-31', 30],
  ['2030-04-01', 60],
  ['2030-05-30', 90],
  ['2030-05-31', undefined],
  [null, undefined],
])(
  'on 1 March the expiry date %s is in the window %s',
  (expiresOn, expectedWindow) => {
    expect(findExpiryWindow(expiresOn, '2030-03-01')).toBe(expectedWindow);
  },
);
