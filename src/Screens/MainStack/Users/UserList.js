import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useLookup} from '@providers/LookupProvider';
import LookupListScreen from '@components/Lists/LookupListScreen';
import {searchRecords} from '@utils/searchRecords';
import {ROLES} from '@utils/roles';
import {buildRecordOptions} from '@utils/text';
import UserListItem from './UserListItem';
import {USER_ROUTES} from './routeNames';

const STATUSES = ['active', 'invited', 'temporary_password', 'deactivated'];

/** Returns the matching users, with the deactivated ones last. */
const filterUsers = (users, {search, role, teamId, status}) => {
  const matches = searchRecords(users, search, ['name', 'email'])
    .filter(user => !role || user.role === role)
    .filter(user => !teamId || user.teamIds.includes(teamId))
    .filter(user => !status || user.status === status);
  return [
    ...matches.filter(user => user.active),
    ...matches.filter(user => !user.active),
  ];
};

const UserList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const users = useLookup('user').list;
  const teams = useLookup('team').list;
  const filterGroups = [
    {
      key: 'role',
      label: t('people.role'),
      options: ROLES.map(value => ({value, label: t(`roles.${value}`)})),
    },
    {
      key: 'teamId',
      label: t('people.team'),
      options: buildRecordOptions(teams),
    },
    {
      key: 'status',
      label: t('people.status'),
      options: STATUSES.map(value => ({
        value,
        label: t(`people.statuses.${value}`),
      })),
    },
  ];

  return (
    <LookupListScreen
      title={t('routes.UserDirectory')}
      addAction={{
        label: t('personForm.addTitle'),
        onPress: () => navigation.navigate(USER_ROUTES.USER_FORM),
      }}
      searchLabel={t('people.search')}
      filterGroups={filterGroups}
      selectRecords={filters => filterUsers(users, filters)}
      formatCount={count => t('people.count', {count})}
      renderItem={user => (
        <UserListItem
          user={user}
          isSelected={user.id === selectedId}
          onPress={() => onSelect(user.id)}
        />
      )}
    />
  );
};

export default UserList;
