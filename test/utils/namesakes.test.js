import {qualifyTemplateNames, qualifyUserNames} from '@utils/namesakes';

const IDS = ['3f2a91c0', 'b7c1d4e2'];
const TEAMS = [
  {id: 'yard', name: 'Yard crew'},
  {id: 'roof', name: 'Roofers'},
];
const USER = {
  name: 'Sam Reed',
  role: 'staff',
  active: true,
  teamIds: [],
  email: null,
  phone: null,
};
const TEMPLATE = {name: 'Saw check', version: 1, items: [{}], archivedAt: null};

const buildPair = (record, overrideList) =>
  overrideList.map((overrides, index) => ({
    ...record,
    id: IDS[index],
    ...overrides,
  }));

const listNames = records => records.map(({name}) => name);

test.each([
  [
    [{}, {name: 'Sam Reid'}],
    ['Sam Reed', 'Sam Reid'],
  ],
  [
    [{}, {name: 'sam  reed', role: 'supervisor'}],
    ['Sam Reed (Staff)', 'sam  reed (Supervisor)'],
  ],
  [
    [{}, {active: false}],
    ['Sam Reed', 'Sam Reed (Deactivated)'],
  ],
  [
    [{teamIds: ['yard']}, {teamIds: ['roof']}],
    ['Sam Reed (Yard crew)', 'Sam Reed (Roofers)'],
  ],
  [
    [{email: 'sam@example.com'}, {email: 'reed@example.com'}],
    ['Sam Reed (sam@example.com)', 'Sam Reed (reed@example.com)'],
  ],
  [
    [{}, {}],
    ['Sam Reed (#3F2A)', 'Sam Reed (#B7C1)'],
  ],
])('the users %j are named %j', (overrideList, expectedNames) => {
  expect(
    listNames(qualifyUserNames(buildPair(USER, overrideList), TEAMS)),
  ).toEqual(expectedNames);
});

test.each([
  [
    [{}, {archivedAt: '2030-06-07T08:00:00Z'}],
    ['Saw check', 'Saw check (Archived)'],
  ],
  [
    [{}, {items: [{}, {}]}],
    ['Saw check (1 item)', 'Saw check (2 items)'],
  ],
  [
    [{}, {}],
    ['Saw check (#3F2A)', 'Saw check (#B7C1)'],
  ],
])('the templates %j are named %j', (overrideList, expectedNames) => {
  expect(
    listNames(qualifyTemplateNames(buildPair(TEMPLATE, overrideList))),
  ).toEqual(expectedNames);
});

test('a namesake keeps their stored name for forms', () => {
  const [user] = qualifyUserNames(buildPair(USER, [{}, {}]), TEAMS);

  expect(user.storedName).toBe('Sam Reed');
});
