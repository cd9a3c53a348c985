import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import DateTimeField from '@components/Forms/DateTimeField';
import {isAssignmentUndated} from '@domain/assignmentState';
import {isPast} from '@utils/dates';
import {useSheetState} from '@utils/Hooks/useSheet';
import {getDefaultDueAt} from './assignmentSchema';

/** `onSubmit` receives `{dueAt}`. */
const RescheduleSheet = ({assignment, timeZone, onSubmit, ...sheetProps}) => {
  const {t} = useTranslation();
  const {isOpen} = sheetProps;
  const [pickedDueAt, setPickedDueAt] = useSheetState(isOpen, null);
  const [hasAttempted, setHasAttempted] = useSheetState(isOpen, false);
  const dueAt =
    pickedDueAt ??
    (isAssignmentUndated(assignment)
      ? getDefaultDueAt(timeZone)
      : assignment.dueAt);

  const submitDueTime = () => {
    setHasAttempted(true);
    return !isPast(dueAt) && onSubmit({dueAt});
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('assignmentActions.reschedule.title')}
      message={
        assignment.isRecurring &&
        t('assignmentActions.reschedule.recurringHint')
      }
      confirmLabel={t('common.save')}
      onConfirm={submitDueTime}>
      <DateTimeField
        label={t('assignment.due')}
        isRequired
        value={dueAt}
        onChange={setPickedDueAt}
        timeZone={timeZone}
        error={
          hasAttempted && isPast(dueAt) && t('assignmentForm.futureRequired')
        }
      />
    </ConfirmSheet>
  );
};

export default RescheduleSheet;
