import {buildUserRows} from '@screens/MainStack/Shifts/userRows';
import {listWeekDays} from '@screens/MainStack/Shifts/weeks';

const DAYS = listWeekDays('2027-01-08');
const USERS_BY_ID = {sam: {name: 'Sam Reed'}, dan: {name: 'Dan Okafor'}};

test('each user has one row, in name order', () => {
  const shifts = [
    {userId: 'sam', day: '2027-01-04'},
    {userId: 'dan', day: '2027-01-05'},
    {userId: 'sam', day: '2027-01-06'},
  ];

  expect(buildUserRows(shifts, DAYS, USERS_BY_ID)).toEqual([
    {id: 'dan', name: 'Dan Okafor', shifts: [shifts[1]]},
    {id: 'sam', name: 'Sam Reed', shifts: [shifts[0], shifts[2]]},
  ]);
});

test('a shift that starts in another week adds no row', () => {
  expect(
    buildUserRows([{userId: 'sam', day: '2027-01-11'}], DAYS, USERS_BY_ID),
  ).toEqual([]);
});
