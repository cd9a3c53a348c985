import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import Icon from '@components/Icons/Icon';
import {ROUTES} from '@constants/routeNames';
import {LOAN_ROUTES} from '../routeNames';

/** The ways, other than a plain return, in which a Supervisor ends an open loan. */
const LoanActionsCard = ({loan: {id, isUnsent}, isAssetBlocked}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return isAssetBlocked && isUnsent ? null : (
    <SectionCard>
      {!isAssetBlocked && (
        <ListRow
          leading={<Icon name="account-arrow-right-outline" color="link" />}
          title={t('passOn.action')}
          subtitle={t('passOn.actionHint')}
          onPress={() =>
            navigation.navigate(ROUTES.RETURN_EQUIPMENT, {
              id,
              isPassingOn: true,
            })
          }
        />
      )}
      {!isUnsent && (
        <ListRow
          leading={<Icon name="close-circle-outline" color="link" />}
          title={t('routes.WriteOffLoan')}
          subtitle={t('writeOff.actionHint')}
          onPress={() => navigation.navigate(LOAN_ROUTES.WRITE_OFF_LOAN, {id})}
        />
      )}
    </SectionCard>
  );
};

export default LoanActionsCard;
