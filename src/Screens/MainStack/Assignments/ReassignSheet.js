import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import {useSheetState} from '@utils/Hooks/useSheet';
import AssigneeField, {useAssigneeBodyBuilder} from './AssigneeField';

/** `onSubmit` receives `{assigneeUserId}` or `{teamId}`. */
const ReassignSheet = ({
  dueAt,
  excludedUserId,
  onSubmit,
  ...confirmSheetProps
}) => {
  const {t} = useTranslation();
  const buildAssigneeBody = useAssigneeBodyBuilder();
  const {isOpen} = confirmSheetProps;
  const [assigneeId, setAssigneeId] = useSheetState(isOpen, '');
  const [hasAttempted, setHasAttempted] = useSheetState(isOpen, false);

  const submitAssignee = async () => {
    setHasAttempted(!assigneeId);
    if (!assigneeId) {
      return false;
    }
    await onSubmit(buildAssigneeBody(assigneeId));
    return true;
  };

  return (
    <ConfirmSheet {...confirmSheetProps} onConfirm={submitAssignee}>
      <AssigneeField
        value={assigneeId}
        onChange={setAssigneeId}
        dueAt={dueAt}
        excludedUserId={excludedUserId}
        error={hasAttempted && !assigneeId && t('validation.chooseOne')}
      />
    </ConfirmSheet>
  );
};

export default ReassignSheet;
