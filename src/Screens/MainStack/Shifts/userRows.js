import {sortNaturally} from '@utils/naturalOrder';

/** Returns `{id, name, shifts}` for each user with a shift that starts on one of `days`, in name order. */
export const buildUserRows = (shifts, days, usersById) => {
  const rowsByUserId = {};
  for (const shift of shifts.filter(({day}) => days.includes(day))) {
    const id = shift.userId;
    rowsByUserId[id] ??= {id, name: usersById[id]?.name ?? '', shifts: []};
    rowsByUserId[id].shifts.push(shift);
  }
  return sortNaturally(Object.values(rowsByUserId), row => row.name);
};
