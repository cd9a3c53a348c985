import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object, string} from 'yup';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import FormField from '@components/Forms/FormField';
import {INTEGER_INPUT} from '@components/TextInput/keyboards';
import i18n from '@translations/i18n';

const defineMatchingText = (pattern, messageKey) =>
  string().required(i18n.t(messageKey)).matches(pattern, i18n.t(messageKey));

const SCHEMA = object({
  printedSequence: defineMatchingText(
    /^\s*[1-9]\d{0,14}\s*$/,
    'verification.sequenceError',
  ),
  printedHash: defineMatchingText(
    /^\s*([\da-f]\s*){16,64}$/i,
    'verification.hashError',
  ),
});

const PrintedHeadSheet = ({onSubmit, ...sheetProps}) => {
  const {t} = useTranslation();
  const form = useFormik({
    initialValues: {printedSequence: '', printedHash: ''},
    validationSchema: SCHEMA,
    onSubmit: async printedHead => {
      onSubmit(printedHead);
      return true;
    },
  });
  return (
    <ConfirmSheet
      {...sheetProps}
      title={t('verification.checkPdf')}
      message={t('verification.checkPdfHint')}
      confirmLabel={t('verification.compare')}
      onConfirm={async () => Boolean(await form.submitForm())}>
      <FormikProvider value={form}>
        <FormField
          name="printedSequence"
          label={t('verification.sequence')}
          isRequired
          {...INTEGER_INPUT}
        />
        <FormField
          name="printedHash"
          label={t('verification.hash')}
          hint={t('verification.hashHint')}
          isRequired
          autoCapitalize="none"
          autoCorrect={false}
        />
      </FormikProvider>
    </ConfirmSheet>
  );
};

export default PrintedHeadSheet;
