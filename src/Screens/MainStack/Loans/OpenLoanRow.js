import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {formatDay} from '@utils/dates';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {joinDetails} from '@utils/text';
import LoanBadge from './LoanBadge';
import {getLoanState} from '@domain/loanRules';
import {useLoanLookups} from './useLoanLookups';
import {usePrefetchHandoverPhoto} from './usePrefetchHandoverPhoto';

/** `loan` is a result of `listOpenLoans`. */
const OpenLoanRow = ({loan, onPress}) => {
  const {t} = useTranslation();
  usePrefetchHandoverPhoto(loan);
  const {asset} = loan;
  const {readiness} = useRestrictions(asset);
  const {holderText, timeZone} = useLoanLookups(loan);
  const state = getLoanState(loan, {readiness, timeZone});
  const dueText =
    state === 'out' &&
    t('loans.dueNote', {when: formatDay(loan.dueAt, timeZone)});
  return (
    <ListRow
      leading={<AssetThumbnail asset={asset} />}
      title={asset.name}
      subtitle={joinDetails(asset.assetTag, holderText, dueText)}
      badge={<LoanBadge state={state} />}
      onPress={onPress}
    />
  );
};

export default OpenLoanRow;
