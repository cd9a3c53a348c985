import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {describeEmptyHistory} from './describeEmptyHistory';
import InspectionBadges from './InspectionBadges';
import {useAssetInspections} from './useAssetInspections';
import {useInspectionRowProps} from './useInspectionRowProps';

const MAX_ROW_COUNT = 3;

const RecentInspectionsCard = ({asset, onSeeAll}) => {
  const {t} = useTranslation();
  const getRowProps = useInspectionRowProps(asset);
  const {items = []} = useAssetInspections(asset, MAX_ROW_COUNT);

  return (
    <SectionCard
      title={t('inspectionList.recent')}
      action={
        items.length > 0 && {label: t('common.seeAll'), onPress: onSeeAll}
      }>
      {items.slice(0, MAX_ROW_COUNT).map(inspection => (
        <ListRow
          key={inspection.id}
          {...getRowProps(inspection)}
          badge={
            <View style={styles.badges}>
              <InspectionBadges inspection={inspection} />
            </View>
          }
        />
      ))}
      {items.length === 0 && <TextRow text={describeEmptyHistory(asset)} />}
    </SectionCard>
  );
};

export default RecentInspectionsCard;

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, gap: 4},
});
