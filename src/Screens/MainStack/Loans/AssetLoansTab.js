import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import PagedList from '@components/Lists/PagedList';
import Thumbnail from '@components/Media/Thumbnail';
import EmptyState from '@components/States/EmptyState';
import {ROUTES} from '@constants/routeNames';
import {useHasRole} from '@providers/AccountContext';
import {formatDay} from '@utils/dates';
import LoanListItem from './LoanListItem';
import {useLoanHistory} from './useLoanHistory';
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
  const list = useLoanHistory({assetId: asset.id});
  return (
    <PagedList
      list={list}
      emptyState={
        <EmptyState
          icon="swap-horizontal"
          title={t('loans.empty.asset')}
          message={t(
            isSupervisor ? 'loans.emptyHint.asset' : 'loans.emptyHint.ownAsset',
          )}
        />
      }
      renderItem={loan => <AssetLoanItem loan={loan} />}
    />
  );
};

export default AssetLoansTab;
