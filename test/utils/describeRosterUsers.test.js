import {describeRosterUsers} from '@utils/describeRosterUsers';

const buildUser = fields => ({
  name: 'Sam Reed',
  role: 'staff',
  teamNames: [],
  enrolledAt: '2020-01-08T06:02:00Z',
  ...fields,
});

const describeUsers = (...users) => describeRosterUsers(users.map(buildUser));

test('users are sorted without regard to letter case or accents', () => {
  const users = describeUsers({name: 'Zoe'}, {name: 'Émile'}, {name: 'amara'});

  expect(users.map(({name}) => name)).toEqual(['amara', 'Émile', 'Zoe']);
});

test('a unique name has no details', () => {
  expect(describeUsers({})[0].details).toBeUndefined();
});

test('namesakes show their role and teams', () => {
  expect(describeUsers({teamNames: ['Yard']}, {role: 'admin'})).toMatchObject([
    {details: 'Staff · Yard'},
    {details: 'Admin'},
  ]);
});

test('namesakes with the same role and teams also show when they were added', () => {
  expect(describeUsers({}, {enrolledAt: '2020-01-09T14:30:00Z'})).toMatchObject(
    [
      {details: 'Staff · added Wed 8 Jan 2020, 06:02'},
      {details: 'Staff · added Thu 9 Jan 2020, 14:30'},
    ],
  );
});
