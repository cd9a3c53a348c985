import {useTranslation} from 'react-i18next';
import RecordCard from '@components/Cards/RecordCard';
import Icon from '@components/Icons/Icon';
import IconCircle from '@components/Icons/IconCircle';
import EmptyState from '@components/States/EmptyState';
import {useLookup} from '@providers/LookupProvider';
import LookupListScreen from './LookupListScreen';
import {ORGANISATION_ROUTES} from './routeNames';
import {searchRecords} from './searchRecords';

const Teams = ({navigation}) => {
  const {t} = useTranslation();
  const teams = useLookup('team').list;
  const users = useLookup('user').list;
  const openForm = id =>
    navigation.navigate(ORGANISATION_ROUTES.TEAM_FORM, {id});
  const addAction = {label: t('teams.add'), onPress: () => openForm()};

  const renderTeam = ({id, name}) => {
    const members = users.filter(
      user => user.active && user.teamIds.includes(id),
    );
    return (
      <RecordCard
        leading={<IconCircle icon="account-group-outline" size={48} />}
        title={name}
        subtitle={members.map(member => member.name).join(', ')}
        note={t('people.count', {count: members.length})}
        trailing={<Icon name="chevron-right" color="secondaryText" />}
        onPress={() => openForm(id)}
      />
    );
  };

  return (
    <LookupListScreen
      title={t('routes.Teams')}
      addAction={addAction}
      searchLabel={t('teams.search')}
      selectRecords={({search}) => searchRecords(teams, search, ['name'])}
      formatCount={count => t('teams.count', {count})}
      renderItem={renderTeam}
      emptyState={
        <EmptyState
          icon="account-group-outline"
          title={t('teams.empty')}
          message={t('teams.emptyHint')}
          action={{...addAction, icon: 'plus', label: t('teams.addFirst')}}
        />
      }
    />
  );
};

export default Teams;
