import {useFormikContext} from 'formik';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import IconButton from '@components/Buttons/IconButton';
import {useSheet} from '@utils/Hooks/useSheet';
import {useCloseForm} from './useCloseForm';

/** A header action of a `FormScreen` that deletes the edited record and closes the form. */
const DeleteRecordButton = ({
  label,
  title,
  message,
  successMessage,
  onDelete,
}) => {
  const {resetForm} = useFormikContext();
  const sheet = useSheet();
  const closeForm = useCloseForm();

  const deleteRecord = async () => {
    await onDelete();
    // Otherwise the form would ask before discarding edits to the deleted record.
    resetForm();
  };

  return (
    <>
      <IconButton
        icon="trash-can-outline"
        size={24}
        color="danger"
        label={label}
        onPress={sheet.openSheet}
      />
      <ConfirmSheet
        {...sheet.props}
        isDestructive
        title={title}
        message={message}
        confirmLabel={label}
        onConfirm={deleteRecord}
        onConfirmed={() => closeForm(successMessage)}
      />
    </>
  );
};

export default DeleteRecordButton;
