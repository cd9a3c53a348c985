import {AppError} from '@utils/AppError';
import {getCurrentTimestamp} from '@utils/clock';

/**
 * The users of a device in shared mode. It holds only what every colleague may see,
 * and all that the lock screen needs, so a launch reads no item of a user.
 *
 * @typedef {object} Roster
 * @property {string} orgId
 * @property {string} orgName
 * @property {RosterUser[]} users
 *
 * @typedef {object} RosterUser
 * @property {string} id
 * @property {string} name
 * @property {string} role
 * @property {string[]} teamNames
 * @property {string} enrolledAt
 * @property {string | null} sessionId null once the session has ended
 */

// The limit of `POST /auth/session-status`.
const MAX_USER_COUNT = 500;

export const findRosterUser = (roster, userId) =>
  roster?.users.find(({id}) => id === userId);

export const omitRosterUser = (roster, userId) => ({
  ...roster,
  users: roster.users.filter(({id}) => id !== userId),
});

export const updateRosterUser = (roster, userId, changes) => ({
  ...roster,
  users: roster.users.map(user =>
    user.id === userId ? {...user, ...changes} : user,
  ),
});

/** Throws unless `user` may sign in on the device with `roster`. */
export const checkEnrolment = (roster, user) => {
  if (user.orgId !== roster.orgId) {
    throw new AppError(
      'other_organisation',
      `User ${user.id} is not in organisation ${roster.orgId}.`,
    );
  }
  if (omitRosterUser(roster, user.id).users.length >= MAX_USER_COUNT) {
    throw new AppError(
      'roster_full',
      `The roster already has ${MAX_USER_COUNT} users.`,
    );
  }
};

/** Returns `roster` with `user` added, or with their `sessionId` replaced. */
export const enrolUser = (roster, {user: {id, name, role}, sessionId}) => ({
  ...roster,
  users: [
    ...omitRosterUser(roster, id).users,
    {
      teamNames: [],
      enrolledAt: getCurrentTimestamp(),
      ...findRosterUser(roster, id),
      id,
      name,
      role,
      sessionId,
    },
  ],
});
