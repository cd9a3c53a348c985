import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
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
  const [assigneeId, setAssigneeId] = useState('');
  const [hasAttempted, setHasAttempted] = useState(false);

  const submitAssignee = async () => {
    setHasAttempted(!assigneeId);
    if (!assigneeId) {
      return false;
    }
    await onSubmit(buildAssigneeBody(assigneeId));
    setAssigneeId('');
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
