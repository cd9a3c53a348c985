import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import {getRequestState} from '@domain/loanRules';
import {useCurrentUser} from '@providers/AccountContext';
import {listOpenLoanRequests} from '@sync/queries/loans';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import LoanRequestRow from './LoanRequestRow';

/** The user's own approved requests that are not yet collected. Renders nothing if there are none. */
const ApprovedRequestsCard = () => {
  const {t} = useTranslation();
  const borrowerUserId = useCurrentUser().id;
  const openRequests =
    useLocalQuery(listOpenLoanRequests, {borrowerUserId}) ?? [];
  const approvedRequests = openRequests.filter(
    loanRequest => getRequestState(loanRequest) === 'approved',
  );

  return approvedRequests.length === 0 ? null : (
    <SectionCard title={t('home.approvedRequests')}>
      {approvedRequests.map(loanRequest => (
        <LoanRequestRow key={loanRequest.id} loanRequest={loanRequest} />
      ))}
    </SectionCard>
  );
};

export default ApprovedRequestsCard;
