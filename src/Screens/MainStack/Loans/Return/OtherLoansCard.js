import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import OptionRow from '@components/Forms/OptionRow';
import AssetThumbnail from '@components/Assets/AssetThumbnail';

/** Selects more of the borrower's `loans` to return under the same signature. */
const OtherLoansCard = ({loans, selectedIds, onChange}) => {
  const {t} = useTranslation();
  const toggleLoan = loanId =>
    onChange(
      selectedIds.includes(loanId)
        ? selectedIds.filter(id => id !== loanId)
        : [...selectedIds, loanId],
    );

  return loans.length === 0 ? null : (
    <SectionCard title={t('loanReturn.alsoReturning')}>
      {loans.map(({id, asset}) => (
        <OptionRow
          key={id}
          isMultiple
          leading={<AssetThumbnail asset={asset} />}
          title={asset.name}
          subtitle={asset.assetTag}
          isSelected={selectedIds.includes(id)}
          onPress={() => toggleLoan(id)}
        />
      ))}
    </SectionCard>
  );
};

export default OtherLoansCard;
