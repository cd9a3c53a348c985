import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import IconCircle from '@components/Icons/IconCircle';
import {isOutsideBorrower} from '@domain/borrowers';
import {USER_ROUTES} from './routeNames';

const UserAccessCard = ({user}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const openRoute = name => navigation.navigate(name, {id: user.id});

  return (
    <SectionCard title={t('person.access')}>
      {isOutsideBorrower(user) ? (
        <ListRow
          leading={<IconCircle icon="login" />}
          title={t('borrower.giveSignIn')}
          subtitle={t('borrower.giveSignInHint')}
          onPress={() => openRoute(USER_ROUTES.USER_FORM)}
        />
      ) : (
        <ListRow
          leading={<IconCircle icon="key-outline" />}
          title={t('temporaryPassword.action')}
          subtitle={t('temporaryPassword.actionHint')}
          onPress={() => openRoute(USER_ROUTES.TEMPORARY_PASSWORD_FORM)}
        />
      )}
      <ListRow
        leading={<IconCircle icon="account-off-outline" fill="danger" />}
        title={t('deactivation.action')}
        titleColor="danger"
        subtitle={t('deactivation.actionHint')}
        onPress={() => openRoute(USER_ROUTES.DEACTIVATE_USER)}
      />
    </SectionCard>
  );
};

export default UserAccessCard;
