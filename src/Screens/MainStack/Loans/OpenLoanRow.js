import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import Thumbnail from '@components/Media/Thumbnail';
import {formatDay} from '@utils/dates';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {joinDetails} from '@utils/text';
import LoanBadge from './LoanBadge';
import {getLoanState} from '@domain/loanRules';
import {useLoanLookups} from './useLoanLookups';
import {usePrefetchHandoverPhoto} from './usePrefetchHandoverPhoto';

/** `loan` is a result of `listOpenLoans`. */
const OpenLoanRow = ({loan, onPress}) => {
  const {t} = useTranslation();
  useCurrentMinute();
  usePrefetchHandoverPhoto(loan);
  const {asset} = loan;
  const {holderText, timeZone} = useLoanLookups(loan);
  const state = getLoanState(loan, asset, timeZone);
  const dueText =
    state === 'out' &&
    t('loans.dueNote', {when: formatDay(loan.dueAt, timeZone)});
  return (
    <ListRow
      leading={<Thumbnail mediaKey={asset.photoKeys[0]} />}
      title={asset.name}
      subtitle={joinDetails(asset.assetTag, holderText, dueText)}
      badge={<LoanBadge state={state} />}
      onPress={onPress}
    />
  );
};

export default OpenLoanRow;
