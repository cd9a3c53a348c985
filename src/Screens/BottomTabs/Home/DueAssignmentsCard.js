import {useTranslation} from 'react-i18next';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {ROUTES} from '@constants/routeNames';
import {useOpenRoute} from '@navigations/RouteTableContext';
import AssignmentRow from '@screens/MainStack/Assignments/AssignmentRow';
import {listAssignments} from '@sync/queries/assignments';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import NoAssignments from './NoAssignments';

const PHONE_ROW_COUNT = 3;
const TABLET_ROW_COUNT = 6;

/** The most urgent open assignments: the user's own with `assignee`, otherwise everyone's. */
const DueAssignmentsCard = ({siteId, assignee}) => {
  const {t} = useTranslation();
  const openRoute = useOpenRoute();
  const rowCount = useIsTablet() ? TABLET_ROW_COUNT : PHONE_ROW_COUNT;
  const assignments = useLocalQuery(
    listAssignments,
    {siteId, assignee},
    rowCount,
  );
  const isOwnList = Boolean(assignee);
  if (isOwnList && assignments?.length === 0) {
    return <NoAssignments />;
  }

  return (
    <SectionCard
      title={t(isOwnList ? 'home.yourChecks' : 'home.checksDue')}
      action={{
        label: t('common.seeAll'),
        onPress: () => openRoute(ROUTES.ASSIGNMENTS, {filters: {siteId}}),
      }}>
      {assignments?.map(assignment => (
        <AssignmentRow
          key={assignment.id}
          assignment={assignment}
          showsAssignee={!isOwnList}
          onPress={() =>
            openRoute(ROUTES.ASSIGNMENT_DETAIL, {id: assignment.id})
          }
        />
      ))}
      {assignments?.length === 0 && <TextRow text={t('home.noChecksDue')} />}
    </SectionCard>
  );
};

export default DueAssignmentsCard;
