import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import {joinDetails} from '@utils/text';

/** With `condition`, the row shows its photo and score. */
const AssetRow = ({asset, condition, note, badge}) => {
  const {t} = useTranslation();
  const conditionName = condition && t(`condition.names.${condition.score}`);
  return (
    <ListRow
      leading={
        <AssetThumbnail asset={asset} mediaKey={condition?.photoKeys[0]} />
      }
      title={asset.name}
      subtitle={joinDetails(asset.assetTag, conditionName, note)}
      badge={badge}
    />
  );
};

export default AssetRow;
