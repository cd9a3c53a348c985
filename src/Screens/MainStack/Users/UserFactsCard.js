import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {useTeamNames} from './useTeamNames';

const UserFactsCard = ({user}) => {
  const {t} = useTranslation();
  const teamNames = useTeamNames(user);
  return (
    <SectionCard>
      {Boolean(user.email) && (
        <ListRow
          leading={<IconCircle icon="email-outline" />}
          title={t('signIn.email')}
          subtitle={user.email}
        />
      )}
      <ListRow
        leading={<IconCircle icon="shield-account-outline" />}
        title={t(`roles.${user.role}`)}
        subtitle={t(`people.roleHints.${user.role}`)}
      />
      <ListRow
        leading={<IconCircle icon="account-group-outline" />}
        title={t('people.teams')}
        subtitle={teamNames || t('people.noTeam')}
      />
    </SectionCard>
  );
};

export default UserFactsCard;
