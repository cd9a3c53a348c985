import RecordCard from '@components/Cards/RecordCard';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';
import {useLoanLookups} from './useLoanLookups';

/** A list item that names the asset and borrower of `record`, a loan or a loan request. */
const BorrowedAssetCard = ({record, onSelect, ...cardProps}) => {
  const asset = useLocalRecord('asset', record.assetId) ?? record.asset;
  const {borrowerName} = useLoanLookups(record);
  return (
    <RecordCard
      leading={<AssetThumbnail asset={asset} size={72} />}
      title={asset?.name ?? record.assetName}
      subtitle={joinDetails(asset?.assetTag ?? record.assetTag, borrowerName)}
      onPress={() => onSelect(record.id)}
      {...cardProps}
    />
  );
};

export default BorrowedAssetCard;
