import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {listOpenLoans} from '@sync/queries/loans';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import OpenLoanRow from './OpenLoanRow';

/** What `userId` has on loan, or nothing. The rows do not navigate, so it can be inside a sheet. */
const BorrowerLoansCard = ({userId}) => {
  const {t} = useTranslation();
  const loans = useLocalQuery(listOpenLoans, {borrowerUserId: userId}) ?? [];
  return loans.length === 0 ? null : (
    <SectionCard title={t('loans.held', {count: loans.length})}>
      {loans.map(loan => (
        <OpenLoanRow key={loan.id} loan={loan} />
      ))}
      <TextRow text={t('loans.heldHint')} />
    </SectionCard>
  );
};

export default BorrowerLoansCard;
