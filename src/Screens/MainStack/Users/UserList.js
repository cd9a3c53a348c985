import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '@constants/routeNames';
import {isOutsideBorrower} from '@domain/borrowers';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import LookupListScreen from '@components/Lists/LookupListScreen';
import {searchRecords} from '@utils/searchRecords';
import {ROLES} from '@utils/roles';
import {buildRecordOptions} from '@utils/text';
import {getDisplayStatus} from './getDisplayStatus';
import UserListItem from './UserListItem';
import {USER_ROUTES} from './routeNames';

const STATUSES = ['active', 'invited', 'temporary_password', 'deactivated'];
const SUPERVISOR_VISIBLE_STATUSES = ['active', 'deactivated'];
const BORROWER_ROLE = 'borrower';

const getRole = user => (isOutsideBorrower(user) ? BORROWER_ROLE : user.role);

/** Returns the matching users, with the deactivated ones last. */
const filterUsers = (users, {search, role, teamId, status}) => {
  const matches = searchRecords(users, search, ['name', 'email', 'company'])
    .filter(user => !role || getRole(user) === role)
    .filter(user => !teamId || user.teamIds.includes(teamId))
    .filter(
      user => !status || (user.status ?? getDisplayStatus(user)) === status,
    );
  return [
    ...matches.filter(user => user.active),
    ...matches.filter(user => !user.active),
  ];
};

const UserList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isAdmin = useHasRole('admin');
  const users = useLookup('user').list;
  const teams = useLookup('team').list;
  const filterGroups = [
    {
      key: 'role',
      label: t('people.role'),
      options: [
        ...ROLES.map(value => ({value, label: t(`roles.${value}`)})),
        {value: BORROWER_ROLE, label: t('borrower.role')},
      ],
    },
    {
      key: 'teamId',
      label: t('people.team'),
      options: buildRecordOptions(teams),
    },
    {
      key: 'status',
      label: t('people.status'),
      options: (isAdmin ? STATUSES : SUPERVISOR_VISIBLE_STATUSES).map(
        value => ({
          value,
          label: t(`people.statuses.${value}`),
        }),
      ),
    },
  ];

  return (
    <LookupListScreen
      title={t('routes.UserDirectory')}
      addAction={{
        label: t(isAdmin ? 'personForm.addTitle' : 'borrower.add'),
        onPress: () =>
          navigation.navigate(
            isAdmin ? USER_ROUTES.USER_FORM : USER_ROUTES.BORROWER_FORM,
          ),
      }}
      secondaryAction={
        isAdmin && {
          icon: 'file-upload-outline',
          label: t('imports.users.title'),
          onPress: () =>
            navigation.navigate(ROUTES.IMPORT_FILE, {kind: 'users'}),
        }
      }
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
