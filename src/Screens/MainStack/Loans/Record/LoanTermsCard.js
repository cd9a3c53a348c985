import {useTranslation} from 'react-i18next';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime} from '@utils/dates';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {joinDetails} from '@utils/text';
import LoanBadge from '../LoanBadge';
import {getLoanState} from '@domain/loanRules';
import {useLoanLookups} from '../useLoanLookups';

const LoanTermsCard = ({loan}) => {
  const {t} = useTranslation();
  useCurrentMinute();
  const usersById = useLookup('user').byId;
  const issuer = usersById[loan.issuedBy];
  const {company, phone} = usersById[loan.borrowerUserId] ?? {};
  const {borrowerName, timeZone} = useLoanLookups(loan);
  // `readiness` is omitted, because a blocked asset has its own banner on this screen.
  const state = getLoanState(loan, {timeZone});
  return (
    <SectionCard>
      <DetailRow label={t('loanRecord.status')}>
        <LoanBadge state={state} />
      </DetailRow>
      <DetailRow
        label={t('loans.borrower')}
        value={joinDetails(borrowerName, company)}
      />
      {Boolean(phone) && (
        <DetailRow label={t('borrower.phone')} value={phone} />
      )}
      <DetailRow label={t('loanRecord.issuedBy')} value={issuer?.name} />
      <DetailRow
        label={t('loanRecord.lent')}
        value={formatDateTime(loan.outAt, timeZone)}
      />
      <DetailRow
        label={t('loans.dueBack')}
        value={formatDateTime(loan.dueAt, timeZone)}
        valueColor={state === 'overdue' ? 'danger' : undefined}
      />
      {loan.signedDueAt !== loan.dueAt && (
        <DetailRow
          label={t('loanRecord.signedDue')}
          value={formatDateTime(loan.signedDueAt, timeZone)}
        />
      )}
      {Boolean(loan.returnedAt) && (
        <DetailRow
          label={t(`loans.badges.${state}`)}
          value={formatDateTime(loan.returnedAt, timeZone)}
        />
      )}
    </SectionCard>
  );
};

export default LoanTermsCard;
