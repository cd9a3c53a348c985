import {useTranslation} from 'react-i18next';
import {useListInspectionsInfiniteQuery} from '@api/inspectionsApi';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import InspectionListItem from '@screens/MainStack/Inspections/InspectionListItem';
import {listOwnInspections} from '@sync/queries/inspections';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {mergeRecords} from '@utils/mergeRecords';

/** The inspections submitted by `userId`, or by everyone. Offline it lists those made on this device. */
const InspectionList = ({userId, scopeChips, selectedId, onSelect}) => {
  const {t} = useTranslation();
  const serverList = useServerList(useListInspectionsInfiniteQuery({userId}));
  const items = mergeRecords(
    serverList.items,
    useLocalQuery(listOwnInspections),
    'submittedAt',
  );

  return (
    <PagedList
      list={{...serverList, items: items.length > 0 ? items : serverList.items}}
      hasFloatingButton
      header={scopeChips}
      emptyState={
        <EmptyState
          icon="clipboard-check-outline"
          title={t('assignmentList.empty.done.title')}
          message={t('assignmentList.empty.done.message')}
        />
      }
      renderItem={inspection => (
        <InspectionListItem
          inspection={inspection}
          isSelected={inspection.id === selectedId}
          onSelect={onSelect}
        />
      )}
    />
  );
};

export default InspectionList;
