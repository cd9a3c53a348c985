import {useTranslation} from 'react-i18next';
import SplitView from '@components/Layout/SplitView';
import {useLookup} from '@providers/LookupProvider';
import {ORGANISATION_ROUTES} from './routeNames';
import TeamList from './TeamList';
import TeamOverview from './TeamOverview';

const Teams = () => {
  const {t} = useTranslation();
  const [firstTeam] = useLookup('team').list;
  return (
    <SplitView
      ListPane={TeamList}
      DetailPane={TeamOverview}
      detailRoute={ORGANISATION_ROUTES.TEAM_FORM}
      defaultId={firstTeam?.id}
      placeholder={{
        icon: 'account-group-outline',
        title: t('teams.title'),
        message: t('teams.selectHint'),
      }}
    />
  );
};

export default Teams;
