import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import EmptyState from '@components/States/EmptyState';
import {useLookup} from '@providers/LookupProvider';
import LookupListScreen from '@components/Lists/LookupListScreen';
import {ORGANISATION_ROUTES} from './routeNames';
import {searchRecords} from '@utils/searchRecords';
import TeamCard from './TeamCard';

const TeamList = ({selectedId, onSelect}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const teams = useLookup('team').list;
  const addAction = {
    label: t('teams.add'),
    onPress: () => navigation.navigate(ORGANISATION_ROUTES.TEAM_FORM),
  };

  return (
    <LookupListScreen
      title={t('routes.Teams')}
      addAction={addAction}
      searchLabel={t('teams.search')}
      selectRecords={({search}) => searchRecords(teams, search, ['name'])}
      formatCount={count => t('teams.count', {count})}
      renderItem={team => (
        <TeamCard
          team={team}
          isSelected={team.id === selectedId}
          onPress={() => onSelect(team.id)}
        />
      )}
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

export default TeamList;
