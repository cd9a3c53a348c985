import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {listOpenLoanRequests} from '@sync/queries/loans';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import LoanRequestRow from '../Requests/LoanRequestRow';

/** The open requests of `userId`, or nothing. */
const BorrowerBookingsCard = ({userId}) => {
  const {t} = useTranslation();
  const loanRequests =
    useLocalQuery(listOpenLoanRequests, {borrowerUserId: userId}) ?? [];
  return loanRequests.length === 0 ? null : (
    <SectionCard title={t('booking.listTitle')}>
      {loanRequests.map(loanRequest => (
        <LoanRequestRow key={loanRequest.id} loanRequest={loanRequest} />
      ))}
      <TextRow text={t('booking.keptHint')} />
    </SectionCard>
  );
};

export default BorrowerBookingsCard;
