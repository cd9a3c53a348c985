import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useListInspectionsInfiniteQuery} from '@api/inspectionsApi';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import {ROUTES} from '@constants/routeNames';
import AssignmentListItem from '@screens/MainStack/Assignments/AssignmentListItem';
import InspectionListItem from '@screens/MainStack/Inspections/InspectionListItem';
import {prependLocalItems} from '@screens/MainStack/Loans/prependLocalItems';
import {listAssignments} from '@sync/queries/assignments';
import {useServerList} from '@utils/Hooks/useLists';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';

/** The open assignments of `user`, without those of their teams, then the inspections that they submitted. */
const UserInspectionList = ({user}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const assignments = useLocalQuery(listAssignments, {
    assignee: {userId: user.id, teamIds: []},
  });
  const inspections = useServerList(
    useListInspectionsInfiniteQuery({userId: user.id}),
  );

  const renderItem = item =>
    item.submittedAt ? (
      <InspectionListItem
        inspection={item}
        onSelect={id => navigation.navigate(ROUTES.INSPECTION_DETAIL, {id})}
      />
    ) : (
      <AssignmentListItem
        assignment={item}
        onSelect={id => navigation.navigate(ROUTES.ASSIGNMENT_DETAIL, {id})}
      />
    );

  return (
    <PagedList
      list={prependLocalItems(assignments, inspections)}
      emptyState={
        <EmptyState
          icon="clipboard-check-outline"
          title={t('person.empty.inspections')}
          message={t('person.emptyHints.inspections')}
        />
      }
      renderItem={renderItem}
    />
  );
};

export default UserInspectionList;
