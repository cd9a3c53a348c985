import {useNavigation} from '@react-navigation/native';
import AssetRowList from '@components/Assets/AssetRowList';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import SectionCard from '@components/Cards/SectionCard';
import {ROUTES} from '@constants/routeNames';
import {joinDetails} from '@utils/text';

/** `describeAsset(asset)` returns the text after its tag. The other props are those of `SectionCard`. */
const DiscrepancyCard = ({assetIds, describeAsset, ...cardProps}) => {
  const navigation = useNavigation();
  return (
    <SectionCard {...cardProps}>
      <AssetRowList
        assetIds={assetIds}
        buildRowProps={asset => ({
          leading: <AssetThumbnail asset={asset} />,
          title: asset.name,
          subtitle: joinDetails(asset.assetTag, describeAsset(asset)),
        })}
        onSelect={id => navigation.navigate(ROUTES.ASSET_DETAIL, {id})}
      />
    </SectionCard>
  );
};

export default DiscrepancyCard;
