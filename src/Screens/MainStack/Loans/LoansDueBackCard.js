import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import {ROUTES} from '@constants/routeNames';
import {listOpenLoans} from '@sync/queries/loans';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import OpenLoanRow from './OpenLoanRow';

const MAX_ROW_COUNT = 3;

/** The most urgent open loans that the user may see. Renders nothing if there are none. */
const LoansDueBackCard = ({siteId}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const loans = useLocalQuery(listOpenLoans, {siteId}, MAX_ROW_COUNT) ?? [];
  return loans.length === 0 ? null : (
    <SectionCard
      title={t('loans.dueBackTitle')}
      action={{
        label: t('common.seeAll'),
        onPress: () =>
          navigation.navigate(ROUTES.LOANS, {tab: 'out', filters: {siteId}}),
      }}>
      {loans.map(loan => (
        <OpenLoanRow
          key={loan.id}
          loan={loan}
          onPress={() => navigation.navigate(ROUTES.LOAN_RECORD, {id: loan.id})}
        />
      ))}
    </SectionCard>
  );
};

export default LoansDueBackCard;
