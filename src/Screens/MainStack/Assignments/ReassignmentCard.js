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

/** The open checks that are assigned to `userId` in person, with an action that hands them all over. */
const ReassignmentCard = ({userId}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const sheet = useSheet();
  const [reassignUserAssignments] = useReassignUserAssignmentsMutation();
  const filters = {assignee: {userId, teamIds: []}};
  const assignments = useLocalQuery(listAssignments, filters, MAX_ROW_COUNT);
  const count = useAssignmentCounts(filters)?.total ?? 0;

  const reassignChecks = async assigneeBody => {
    const {assignmentCount} = await reassignUserAssignments({
      fromUserId: userId,
      ...assigneeBody,
    }).unwrap();
    showSuccess(t('reassignChecks.done', {count: assignmentCount}));
  };

  return (
    <>
      {count > 0 && (
        <SectionCard
          title={t('reassignChecks.title', {count})}
          action={{
            label: t('assignmentActions.reassign.action'),
            onPress: sheet.openSheet,
          }}>
          {assignments?.map(assignment => (
            <AssignmentRow key={assignment.id} assignment={assignment} />
          ))}
          {count > MAX_ROW_COUNT && (
            <TextRow
              text={t('reassignChecks.more', {count: count - MAX_ROW_COUNT})}
            />
          )}
        </SectionCard>
      )}
      <ReassignSheet
        {...sheet.props}
        title={t('reassignChecks.sheetTitle')}
        message={t('reassignChecks.hint')}
        confirmLabel={t('reassignChecks.confirm')}
        excludedUserId={userId}
        onSubmit={reassignChecks}
      />
    </>
  );
};

export default ReassignmentCard;
