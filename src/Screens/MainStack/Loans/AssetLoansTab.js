import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import Thumbnail from '@components/Media/Thumbnail';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {formatDay} from '@utils/dates';
import LoanHistoryList from './LoanHistoryList';
import LoanListItem from './LoanListItem';
import {useLoanLookups} from './useLoanLookups';

const AssetLoanItem = ({loan}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {borrowerName, timeZone} = useLoanLookups(loan);
  return (
    <LoanListItem
      loan={loan}
      leading={
        <Thumbnail mediaKey={loan.outCondition.photoKeys[0]} size={72} />
      }
      title={borrowerName}
      subtitle={t('loans.lentNote', {when: formatDay(loan.outAt, timeZone)})}
      onSelect={id =>
        navigation.navigate(ROUTES.LOAN_RECORD, {id}, {pop: true})
      }
    />
  );
};

const AssetLoansTab = ({asset}) => {
  const {t} = useTranslation();
  const isSupervisor = useHasRole('supervisor');
  return (
    <LoanHistoryList
      filters={{assetId: asset.id}}
      emptyMessage={t(
        isSupervisor ? 'loans.emptyHint.asset' : 'loans.emptyHint.ownAsset',
      )}
      renderItem={loan => <AssetLoanItem loan={loan} />}
    />
  );
};

export default AssetLoansTab;
