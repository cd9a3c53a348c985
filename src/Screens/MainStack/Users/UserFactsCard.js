import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {isOutsideBorrower} from '@domain/borrowers';
import {useTeamNames} from './useTeamNames';

const UserFactsCard = ({user}) => {
  const {t} = useTranslation();
  const teamNames = useTeamNames(user);
  const isBorrower = isOutsideBorrower(user);
  return (
    <SectionCard>
      {Boolean(user.email) && (
        <ListRow
          leading={<IconCircle icon="email-outline" />}
          title={t('signIn.email')}
          subtitle={user.email}
        />
      )}
      {Boolean(user.phone) && (
        <ListRow
          leading={<IconCircle icon="phone-outline" />}
          title={t('borrower.phone')}
          subtitle={user.phone}
        />
      )}
      <ListRow
        leading={<IconCircle icon="shield-account-outline" />}
        title={t(isBorrower ? 'borrower.role' : `roles.${user.role}`)}
        subtitle={t(
          isBorrower ? 'borrower.roleHint' : `people.roleHints.${user.role}`,
        )}
      />
      {!isBorrower && (
        <ListRow
          leading={<IconCircle icon="account-group-outline" />}
          title={t('people.teams')}
          subtitle={teamNames || t('people.noTeam')}
        />
      )}
    </SectionCard>
  );
};

export default UserFactsCard;
