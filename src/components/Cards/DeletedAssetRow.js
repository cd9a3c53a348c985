import {useTranslation} from 'react-i18next';
import {joinDetails} from '@utils/text';
import DetailRow from './DetailRow';

/** Names a deleted asset, which is not in the working set, from the copy that `record` has. */
const DeletedAssetRow = ({record: {assetName, assetTag}}) => {
  const {t} = useTranslation();
  return assetName ? (
    <DetailRow
      label={t('booking.deletedAsset')}
      value={joinDetails(assetName, assetTag)}
    />
  ) : null;
};

export default DeletedAssetRow;
