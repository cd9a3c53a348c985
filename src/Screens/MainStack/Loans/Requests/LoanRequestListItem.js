import {useTranslation} from 'react-i18next';
import {formatDay} from '@utils/dates';
import BorrowedAssetCard from '../BorrowedAssetCard';
import {useLoanLookups} from '../useLoanLookups';
import LoanRequestBadge from './LoanRequestBadge';

const LoanRequestListItem = ({loanRequest, ...cardProps}) => {
  const {t} = useTranslation();
  const {timeZone} = useLoanLookups(loanRequest);
  return (
    <BorrowedAssetCard
      record={loanRequest}
      badges={<LoanRequestBadge loanRequest={loanRequest} />}
      note={t('loanRequest.until', {
        when: formatDay(loanRequest.dueAt, timeZone),
      })}
      {...cardProps}
    />
  );
};

export default LoanRequestListItem;
