import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import UserDetailsFields from '@components/Forms/UserDetailsFields';
import {USER_DETAILS_SCHEMA, buildBorrowerEntry} from '@domain/borrowers';
import {useSyncEngine} from '@providers/AccountContext';
import LikelyMatches from './LikelyMatches';

/** Adds an outside borrower through the outbox. `onSelect` receives their id, or that of an existing match. */
const NewBorrowerSheet = ({onSelect, ...sheetProps}) => {
  const {t} = useTranslation();
  const {outbox} = useSyncEngine();
  const form = useFormik({
    initialValues: {name: '', company: '', phone: ''},
    validationSchema: USER_DETAILS_SCHEMA,
    async onSubmit(values) {
      const entry = buildBorrowerEntry(USER_DETAILS_SCHEMA.cast(values));
      await outbox.submitEntries([entry]);
      return entry.id;
    },
  });

  const selectUser = userId => {
    onSelect(userId);
    form.resetForm();
  };

  const addBorrower = async () => {
    const userId = await form.submitForm();
    if (userId) {
      selectUser(userId);
    }
    return Boolean(userId);
  };

  const selectMatch = userId => {
    selectUser(userId);
    sheetProps.onClose();
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('borrower.addTitle')}
      message={t('borrower.addHint')}
      confirmLabel={t('borrower.submit')}
      onConfirm={addBorrower}>
      <FormikProvider value={form}>
        <UserDetailsFields>
          <LikelyMatches onSelect={selectMatch} />
        </UserDetailsFields>
      </FormikProvider>
    </ConfirmSheet>
  );
};

export default NewBorrowerSheet;
