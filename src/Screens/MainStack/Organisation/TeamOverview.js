import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import Avatar from '@components/Icons/Avatar';
import {useLookup} from '@providers/LookupProvider';
import {ROUTES} from '@constants/routeNames';
import {joinDetails} from '@utils/text';
import LookupDetailPane from './LookupDetailPane';
import {ORGANISATION_ROUTES} from './routeNames';
import TeamCard from './TeamCard';
import {useActiveMembers} from './useActiveMembers';

const TeamOverview = ({id, onClose}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const team = useLookup('team').byId[id];
  const members = useActiveMembers(id);
  return (
    <LookupDetailPane
      title={t('teams.title')}
      record={team}
      editAction={{
        label: t('teams.edit'),
        onPress: () => navigation.navigate(ORGANISATION_ROUTES.TEAM_FORM, {id}),
      }}
      onClose={onClose}>
      <TeamCard team={team} />
      <SectionCard title={t('teams.members')}>
        {members.length === 0 && <TextRow text={t('teams.noMembers')} />}
        {members.map(member => (
          <ListRow
            key={member.id}
            leading={<Avatar name={member.name} />}
            title={member.name}
            subtitle={joinDetails(t(`roles.${member.role}`), member.email)}
            onPress={() =>
              navigation.navigate(ROUTES.USER_DETAIL, {id: member.id})
            }
          />
        ))}
      </SectionCard>
    </LookupDetailPane>
  );
};

export default TeamOverview;
