import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import AssetThumbnail from '@components/Assets/AssetThumbnail';
import ReadinessBadge from '@components/Badges/ReadinessBadge';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import {ROUTES} from '@constants/routeNames';
import {getAllocationSpan} from '@domain/bookings';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import AllocationRow from '../Bookings/AllocationRow';
import {useAllocations} from '../Bookings/useAllocations';
import TimelineTrack from './TimelineTrack';

const TimelineListItem = ({asset, week}) => {
  const navigation = useNavigation();
  const timeZone = useSiteTimeZone(asset.siteId);
  const allocations = useAllocations(asset)
    .map(allocation => ({
      ...allocation,
      id: `${allocation.kind}:${allocation.startAt}`,
      span: getAllocationSpan(allocation, week),
    }))
    .filter(({span}) => span);

  return (
    <SectionCard>
      <View>
        <ListRow
          leading={<AssetThumbnail asset={asset} />}
          title={asset.name}
          subtitle={asset.assetTag}
          badge={<ReadinessBadge asset={asset} />}
          onPress={() =>
            navigation.navigate(ROUTES.ASSET_DETAIL, {id: asset.id})
          }
        />
        <TimelineTrack days={week.days} allocations={allocations} />
      </View>
      {allocations.map(allocation => (
        <AllocationRow
          key={allocation.id}
          allocation={allocation}
          timeZone={timeZone}
        />
      ))}
    </SectionCard>
  );
};

export default TimelineListItem;
