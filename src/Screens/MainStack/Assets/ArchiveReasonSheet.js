import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ChoiceButtons from '@components/Forms/ChoiceButtons';

const ARCHIVE_REASONS = ['scrapped', 'sold', 'off_hired', 'lost', 'stolen'];

/** A `ConfirmSheet` that requires a reason for archiving, and passes it to the async `onSubmit`. */
const ArchiveReasonSheet = ({onSubmit, onClose, ...sheetProps}) => {
  const {t} = useTranslation();
  const [{reason, hasAttempted}, setForm] = useState({});

  const submitArchiving = async () => {
    if (!reason) {
      setForm({hasAttempted: true});
      return false;
    }
    await onSubmit(reason);
    return true;
  };

  const closeSheet = () => {
    setForm({});
    onClose();
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      onConfirm={submitArchiving}
      onClose={closeSheet}>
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
