import i18n from '@translations/i18n';
import {formatDate, formatTime} from './dates';
import {groupByName} from './namesakes';
import {joinDetails} from './text';

const describeMemberships = ({role, teamNames}) =>
  joinDetails(i18n.t(`roles.${role}`), teamNames.join(', '));

const describeEnrolment = ({enrolledAt}) =>
  i18n.t('roster.enrolled', {
    date: formatDate(enrolledAt),
    time: formatTime(enrolledAt),
  });

/** Staff see the roster, so an email address must not be what tells two users apart. */
const describeNamesake = (user, namesakes) => {
  const memberships = describeMemberships(user);
  const isAmbiguous = namesakes.some(
    other => other !== user && describeMemberships(other) === memberships,
  );
  return joinDetails(memberships, isAmbiguous && describeEnrolment(user));
};

/** Returns the users of a shared device in order of name. Those who share a name gain `details`. */
export const describeRosterUsers = users => {
  const usersByName = groupByName(users);
  return [...usersByName.keys()].sort().flatMap(name => {
    const namesakes = usersByName.get(name);
    return namesakes.length === 1
      ? namesakes
      : namesakes.map(user => ({
          ...user,
          details: describeNamesake(user, namesakes),
        }));
  });
};
