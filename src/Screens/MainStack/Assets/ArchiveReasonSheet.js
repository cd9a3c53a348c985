import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import {useSheetState} from '@utils/Hooks/useSheet';

const ARCHIVE_REASONS = ['scrapped', 'sold', 'off_hired', 'lost', 'stolen'];

/** A `ConfirmSheet` that requires a reason for archiving, and passes it to the async `onSubmit`. */
const ArchiveReasonSheet = ({onSubmit, ...sheetProps}) => {
  const {t} = useTranslation();
  const [{reason, hasAttempted}, setForm] = useSheetState(
    sheetProps.isOpen,
    {},
  );

  const submitArchiving = async () => {
    if (!reason) {
      setForm({hasAttempted: true});
      return false;
    }
    await onSubmit(reason);
    return true;
  };

  return (
    <ConfirmSheet {...sheetProps} isDestructive onConfirm={submitArchiving}>
      <ChoiceButtons
        label={t('archiveReasons.label')}
        isRequired
        columnCount={3}
        options={ARCHIVE_REASONS.map(value => ({
          value,
          label: t(`archiveReasons.${value}`),
        }))}
        value={reason}
        error={hasAttempted && t('archiveReasons.required')}
        onChange={newReason => setForm({reason: newReason})}
      />
    </ConfirmSheet>
  );
};

export default ArchiveReasonSheet;
