import {useTranslation} from 'react-i18next';
import UnsentBadge from '@components/Badges/UnsentBadge';
import {formatDate, formatDaysAgo, formatTime} from '@utils/dates';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import BorrowedAssetCard from './BorrowedAssetCard';
import LoanBadge from './LoanBadge';
import {
  getLoanState,
  hasScoreDecreased,
  isPhotoUnrelated,
} from '@domain/loanRules';
import {useLoanLookups} from './useLoanLookups';
import {usePrefetchHandoverPhoto} from './usePrefetchHandoverPhoto';

const describeLoanTime = (t, loan, state, timeZone) => {
  if (loan.returnedAt) {
    return formatDate(loan.returnedAt, timeZone);
  }
  return state === 'dueToday'
    ? t('loans.byNote', {when: formatTime(loan.dueAt, timeZone)})
    : t('loans.dueNote', {when: formatDaysAgo(loan.dueAt, timeZone)});
};

const LoanListItem = ({loan, ...cardProps}) => {
  const {t} = useTranslation();
  const {readiness} = useRestrictions(loan.asset);
  usePrefetchHandoverPhoto(loan);
  const {timeZone} = useLoanLookups(loan);
  const state = getLoanState(loan, {readiness, timeZone});
  return (
    <BorrowedAssetCard
      record={loan}
      badges={
        <>
          <LoanBadge state={hasScoreDecreased(loan) ? 'worse' : state} />
          {isPhotoUnrelated(loan.returnCondition) && (
            <LoanBadge state="photoUnrelated" />
          )}
          {loan.isUnsent && <UnsentBadge />}
        </>
      }
      note={describeLoanTime(t, loan, state, timeZone)}
      isNoteUrgent={state === 'overdue'}
      {...cardProps}
    />
  );
};

export default LoanListItem;
