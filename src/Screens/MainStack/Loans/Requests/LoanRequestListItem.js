import {useTranslation} from 'react-i18next';
import {formatDay, isPast} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import BorrowedAssetCard from '../BorrowedAssetCard';
import LoanBadge from '../LoanBadge';
import {isRequestOpen} from '@domain/loanRules';
import {useLoanLookups} from '../useLoanLookups';
import LoanRequestBadge from './LoanRequestBadge';

const LoanRequestListItem = ({loanRequest, ...cardProps}) => {
  const {t} = useTranslation();
  const {timeZone} = useLoanLookups(loanRequest);
  const asset = useLocalRecord('asset', loanRequest.assetId);
  const {readiness} = useRestrictions(asset);
  const isBlocked = isRequestOpen(loanRequest) && readiness === 'blocked';
  const {startAt, dueAt} = loanRequest;
  const note = isPast(startAt)
    ? t('loanRequest.until', {when: formatDay(dueAt, timeZone)})
    : t('booking.fromNote', {when: formatDay(startAt, timeZone)});
  return (
    <BorrowedAssetCard
      record={loanRequest}
      badges={
        isBlocked ? (
          <LoanBadge state="blocked" />
        ) : (
          <LoanRequestBadge loanRequest={loanRequest} />
        )
      }
      note={note}
      {...cardProps}
    />
  );
};

export default LoanRequestListItem;
