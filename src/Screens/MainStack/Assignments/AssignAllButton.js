import {useTranslation} from 'react-i18next';
import {useAssignUnassignedMutation} from '@api/assignmentsApi';
import ActionButton from '@components/Buttons/ActionButton';
import {MAX_ASSIGNMENT_COUNT} from '@constants/limits';
import {useToast} from '@providers/ToastProvider';
import {listAssignments} from '@sync/queries/assignments';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSheet} from '@utils/Hooks/useSheet';
import ReassignSheet from './ReassignSheet';

/** Assigns every assignment that matches `filters` and has no assignee to one user or team. */
const AssignAllButton = ({filters}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const sheet = useSheet();
  const [assignUnassigned] = useAssignUnassignedMutation();
  const nowMs = useCurrentMinute();
  const assignments =
    useLocalQuery(listAssignments, {...filters, nowMs}, MAX_ASSIGNMENT_COUNT) ??
    [];
  const label = t(
    assignments.length < MAX_ASSIGNMENT_COUNT
      ? 'assignAll.all'
      : 'assignAll.first',
    {count: assignments.length},
  );

  const assignChecks = async assigneeBody => {
    const {assignmentCount} = await assignUnassigned({
      assignmentIds: assignments.map(({id}) => id),
      ...assigneeBody,
    }).unwrap();
    showSuccess(t('assignmentForm.saved', {count: assignmentCount}));
  };

  return (
    <>
      {assignments.length > 1 && (
        <ActionButton
          variant="secondary"
          icon="account-arrow-right-outline"
          label={label}
          onPress={sheet.openSheet}
        />
      )}
      <ReassignSheet
        {...sheet.props}
        title={t('assignAll.title')}
        message={t('assignAll.hint')}
        confirmLabel={t('assignmentForm.submit')}
        onSubmit={assignChecks}
      />
    </>
  );
};

export default AssignAllButton;
