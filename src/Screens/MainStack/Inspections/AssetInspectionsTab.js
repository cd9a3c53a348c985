import {useTranslation} from 'react-i18next';
import RecordCard from '@components/Cards/RecordCard';
import {describeCondition} from '@components/Condition/conditionScores';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {describeEmptyHistory} from './describeEmptyHistory';
import InspectionBadges from './InspectionBadges';
import {useAssetInspections} from './useAssetInspections';
import {useInspectionRowProps} from './useInspectionRowProps';

const AssetInspectionsTab = ({asset}) => {
  const {t} = useTranslation();
  const getRowProps = useInspectionRowProps(asset);
  const list = useAssetInspections(asset);
  return (
    <PagedList
      list={list}
      emptyState={
        <EmptyState
          icon="clipboard-check-outline"
          title={t('inspectionList.empty')}
          message={describeEmptyHistory(asset)}
        />
      }
      renderItem={inspection => (
        <RecordCard
          {...getRowProps(inspection)}
          badges={<InspectionBadges inspection={inspection} />}
          note={describeCondition(inspection.aiCondition.score)}
        />
      )}
    />
  );
};

export default AssetInspectionsTab;
