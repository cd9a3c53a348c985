import {FormikProvider, useFormik} from 'formik';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import Sheet from '@components/BottomSheets/Sheet';
import ActionButton from '@components/Buttons/ActionButton';
import DateField from '@components/Forms/DateField';
import FooterError from '@components/Forms/FooterError';
import FormField from '@components/Forms/FormField';
import {CODE_INPUT} from '@components/TextInput/keyboards';
import {joinDetails} from '@utils/text';
import {defineOptionalText} from '@utils/validation';
import DefectFields from '../DefectFields';
import {DEFECTS_SCHEMA} from '../examinationSchema';

const SCHEMA = object({
  reference: defineOptionalText(),
  defects: DEFECTS_SCHEMA,
});

/**
 * Edits how the result of `asset` differs from the visit's, while it is mounted.
 * Closing it also applies the edits, so that a stray tap cannot drop a defect.
 */
const ExceptionSheet = ({asset, exception, visit, onApply, onRemoveAsset}) => {
  const {t} = useTranslation();
  const form = useFormik({
    initialValues: {
      expiresOn: exception?.expiresOn || visit.expiresOn,
      reference: exception?.reference ?? '',
      defects: exception?.defects ?? [],
    },
    validationSchema: SCHEMA,
    onSubmit: values =>
      onApply({
        ...SCHEMA.cast(values),
        expiresOn: values.expiresOn === visit.expiresOn ? '' : values.expiresOn,
      }),
  });

  return (
    <Sheet
      isOpen
      title={joinDetails(asset.name, asset.assetTag)}
      onClose={form.submitForm}
      footer={
        <>
          <FooterError
            message={
              form.submitCount > 0 && !form.isValid && t('forms.invalid')
            }
          />
          <ActionButton label={t('common.done')} onPress={form.submitForm} />
          <ActionButton
            variant="secondary"
            label={t('examinerVisit.notExamined')}
            onPress={onRemoveAsset}
          />
        </>
      }>
      <FormikProvider value={form}>
        <FormField
          name="expiresOn"
          as={DateField}
          minimum={visit.examinedOn}
          label={t('certificates.expiresOn')}
        />
        <FormField
          name="reference"
          {...CODE_INPUT}
          label={t('examinerVisit.ownReference')}
        />
        <DefectFields />
      </FormikProvider>
    </Sheet>
  );
};

export default ExceptionSheet;
