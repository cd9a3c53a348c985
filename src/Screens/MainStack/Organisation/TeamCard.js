import {useTranslation} from 'react-i18next';
import RecordCard from '@components/Cards/RecordCard';
import IconCircle from '@components/Icons/IconCircle';
import {useActiveMembers} from './useActiveMembers';

const TeamCard = ({team, ...cardProps}) => {
  const {t} = useTranslation();
  const members = useActiveMembers(team.id);
  return (
    <RecordCard
      {...cardProps}
      leading={<IconCircle icon="account-group-outline" size={48} />}
      title={team.name}
      subtitle={members.map(member => member.name).join(', ')}
      note={t('people.count', {count: members.length})}
    />
  );
};

export default TeamCard;
