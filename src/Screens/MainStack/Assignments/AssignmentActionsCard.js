import {useTranslation} from 'react-i18next';
import {
  useCancelAssignmentMutation,
  useUpdateAssignmentMutation,
} from '@api/assignmentsApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import Icon from '@components/Icons/Icon';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';
import ReassignSheet from './ReassignSheet';
import RescheduleSheet from './RescheduleSheet';
import {useAssignmentLabels} from './useAssignmentLabels';

/** What a Supervisor can do with an open assignment. */
const AssignmentActionsCard = ({assignment}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const {timeZone, templateName, assigneeName} =
    useAssignmentLabels(assignment);
  const reassignSheet = useSheet();
  const rescheduleSheet = useSheet();
  const cancelSheet = useSheet();
  const [updateAssignment] = useUpdateAssignmentMutation();
  const [cancelAssignment] = useCancelAssignmentMutation();
  const {id, assigneeUserId, teamId, isRecurring} = assignment;
  const assignAction = assigneeUserId || teamId ? 'reassign' : 'assign';

  const saveChanges = async (action, changes) => {
    await updateAssignment({id, ...changes}).unwrap();
    showSuccess(t(`assignmentActions.${action}.done`));
  };

  const [submitCancellation] = useAsyncAction(async () => {
    await cancelAssignment(id).unwrap();
    showSuccess(t('assignmentActions.cancel.done'));
  });

  return (
    <>
      <SectionCard>
        <ListRow
          leading={<Icon name="account-arrow-right-outline" color="link" />}
          title={t(`assignmentActions.${assignAction}.action`)}
          onPress={reassignSheet.openSheet}
        />
        <ListRow
          leading={<Icon name="calendar-edit" color="link" />}
          title={t('assignmentActions.reschedule.action')}
          onPress={rescheduleSheet.openSheet}
        />
        {isRecurring ? (
          <TextRow text={t('errors.assignment_recurring')} />
        ) : (
          <ListRow
            leading={<Icon name="close-circle-outline" color="danger" />}
            title={t('assignmentActions.cancel.action')}
            titleColor="danger"
            onPress={cancelSheet.openSheet}
          />
        )}
      </SectionCard>
      <ReassignSheet
        {...reassignSheet.props}
        title={t(`assignmentActions.${assignAction}.title`)}
        confirmLabel={t('common.save')}
        dueAt={assignment.dueAt}
        excludedUserId={assigneeUserId}
        onSubmit={changes => saveChanges(assignAction, changes)}
      />
      <RescheduleSheet
        {...rescheduleSheet.props}
        assignment={assignment}
        timeZone={timeZone}
        onSubmit={changes => saveChanges('reschedule', changes)}
      />
      <ConfirmSheet
        {...cancelSheet.props}
        isDestructive
        title={t('assignmentActions.cancel.title')}
        message={t('assignmentActions.cancel.message', {
          templateName,
          assigneeName,
        })}
        confirmLabel={t('assignmentActions.cancel.action')}
        cancelLabel={t('assignmentActions.cancel.keep')}
        onConfirmed={submitCancellation}
      />
    </>
  );
};

export default AssignmentActionsCard;
