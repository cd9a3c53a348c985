import {useTranslation} from 'react-i18next';
import {useReassignUserAssignmentsMutation} from '@api/assignmentsApi';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import {useToast} from '@providers/ToastProvider';
import {listAssignments} from '@sync/queries/assignments';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import AssignmentRow from './AssignmentRow';
import ReassignSheet from './ReassignSheet';
import {useAssignmentCounts} from './useAssignments';

const MAX_ROW_COUNT = 3;

/** The open assignments of `userId`, excluding those of their teams, with an action that reassigns them all. */
const ReassignmentCard = ({userId}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const sheet = useSheet();
  const [reassignUserAssignments] = useReassignUserAssignmentsMutation();
  const filters = {assignee: {userId, teamIds: []}};
  const assignments = useLocalQuery(listAssignments, filters, MAX_ROW_COUNT);
  const count = useAssignmentCounts(filters)?.total ?? 0;

  const reassignment = async assigneeBody => {
    const {assignmentCount} = await reassignUserAssignments({
      fromUserId: userId,
      ...assigneeBody,
    }).unwrap();
    showSuccess(t('reassignment.done', {count: assignmentCount}));
  };

  return (
    <>
      {count > 0 && (
        <SectionCard
          title={t('reassignment.title', {count})}
          action={{
            label: t('assignmentActions.reassign.action'),
            onPress: sheet.openSheet,
          }}>
          {assignments?.map(assignment => (
            <AssignmentRow key={assignment.id} assignment={assignment} />
          ))}
          {count > MAX_ROW_COUNT && (
            <TextRow
              text={t('reassignment.more', {count: count - MAX_ROW_COUNT})}
            />
          )}
        </SectionCard>
      )}
      <ReassignSheet
        {...sheet.props}
        title={t('reassignment.sheetTitle')}
        message={t('reassignment.hint')}
        confirmLabel={t('reassignment.confirm')}
        excludedUserId={userId}
        onSubmit={reassignment}
      />
    </>
  );
};

export default ReassignmentCard;
