import {useTranslation} from 'react-i18next';
import DetailRow from '@components/Cards/DetailRow';
import SectionCard from '@components/Cards/SectionCard';
import {formatDate, formatTime} from '@utils/dates';
import {isConditionComplete} from '@domain/loanRules';
import AssetRow from '../Signing/AssetRow';
import {useLoanLookups} from '../useLoanLookups';

const TermsCard = ({handover: {items, terms, timeZone}}) => {
  const {t} = useTranslation();
  const {borrowerName} = useLoanLookups(terms);
  return (
    <SectionCard>
      {items.map(({id, asset, condition}) => (
        <AssetRow
          key={id}
          asset={asset}
          condition={isConditionComplete(condition) ? condition : undefined}
        />
      ))}
      <DetailRow label={t('loans.borrower')} value={borrowerName} />
      <DetailRow
        label={t('loans.dueBack')}
        value={`${formatDate(terms.dueAt, timeZone)}, ${formatTime(terms.dueAt, timeZone)}`}
      />
    </SectionCard>
  );
};

export default TermsCard;
