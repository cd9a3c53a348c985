import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import IconButton from '@components/Buttons/IconButton';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {useSheet} from '@utils/Hooks/useSheet';

/** A header action of a `FormScreen` that deletes the edited record and closes the form. */
const DeleteRecordButton = ({name, label, message, onDelete}) => {
  const {t} = useTranslation();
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
        title={t('organisation.deleteTitle', {name})}
        message={message}
        confirmLabel={label}
        onConfirm={deleteRecord}
        onConfirmed={() => closeForm(t('organisation.deleted', {name}))}
      />
    </>
  );
};

export default DeleteRecordButton;
