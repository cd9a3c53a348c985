import {useTranslation} from 'react-i18next';
import SelectField from '@components/Forms/SelectField';
import Avatar from '@components/Icons/Avatar';
import IconCircle from '@components/Icons/IconCircle';
import {useLookup} from '@providers/LookupProvider';
import {useMembers} from '@utils/Hooks/useMembers';
import {useUsersOnShift} from '@screens/MainStack/Shifts/useUsersOnShift';
import {joinDetails} from '@utils/text';

/** Returns a function that turns the value of an `AssigneeField` into the request's fields. */
export const useAssigneeBodyBuilder = () => {
  const teamsById = useLookup('team').byId;
  return assigneeId =>
    teamsById[assigneeId] ? {teamId: assigneeId} : {assigneeUserId: assigneeId};
};

/** `value` is the id of a user or of a team. People who are on shift at `dueAt` come first. */
const AssigneeField = ({dueAt = null, excludedUserId, ...fieldProps}) => {
  const {t} = useTranslation();
  const teams = useLookup('team').list;
  const users = useMembers().filter(
    user => user.active && user.id !== excludedUserId,
  );
  const onShiftIds = useUsersOnShift(dueAt);

  const buildUserOption = user => ({
    value: user.id,
    label: user.name,
    hint: joinDetails(
      t(`roles.${user.role}`),
      onShiftIds.has(user.id) && t('assignmentForm.onShift'),
    ),
    leading: <Avatar name={user.name} size={36} />,
  });
  const buildTeamOption = team => ({
    value: team.id,
    label: team.name,
    hint: t('assignmentForm.teamSize', {
      count: users.filter(user => user.teamIds.includes(team.id)).length,
    }),
    leading: <IconCircle icon="account-group-outline" />,
  });

  return (
    <SelectField
      {...fieldProps}
      isRequired
      label={t('assignmentForm.assignee')}
      placeholder={t('assignmentForm.assigneePlaceholder')}
      options={[
        ...users.filter(user => onShiftIds.has(user.id)).map(buildUserOption),
        ...teams.map(buildTeamOption),
        ...users.filter(user => !onShiftIds.has(user.id)).map(buildUserOption),
      ]}
    />
  );
};

export default AssigneeField;
