import {useTranslation} from 'react-i18next';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import SectionCard from '@components/Cards/SectionCard';
import {formatDate, formatTime} from '@utils/dates';
import AssetRow from '../Signing/AssetRow';
import BorrowerRow from '../Signing/BorrowerRow';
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
          condition={condition}
          badge={<ReadinessBadge asset={asset} />}
        />
      ))}
      <BorrowerRow
        name={borrowerName}
        note={t('lend.dueBack', {
          day: formatDate(terms.dueAt, timeZone),
          time: formatTime(terms.dueAt, timeZone),
        })}
      />
    </SectionCard>
  );
};

export default TermsCard;
