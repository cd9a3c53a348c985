import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import LinkButton from '@components/Buttons/LinkButton';
import FormField from '@components/Forms/FormField';
import FormSection from '@components/Forms/FormSection';
import BarcodeList from './BarcodeList';
import CustomFieldList from './CustomFieldList';

const FIELD_NAMES = ['make', 'model', 'location', 'barcodes', 'customFields'];

/** Starts collapsed to a link unless one of its fields has a value. */
const OptionalSections = () => {
  const {t} = useTranslation();
  const {initialValues} = useFormikContext();
  const [isExpanded, setIsExpanded] = useState(
    FIELD_NAMES.some(name => initialValues[name].length > 0),
  );
  if (!isExpanded) {
    return (
      <LinkButton
        label={t('assetForm.showOptional')}
        onPress={() => setIsExpanded(true)}
      />
    );
  }

  return (
    <>
      <FormSection title={t('assetForm.identification')}>
        <FormField
          name="make"
          label={t('assetFields.make')}
          autoCorrect={false}
        />
        <FormField
          name="model"
          label={t('assetFields.model')}
          autoCorrect={false}
        />
        <FormField
          name="location"
          label={t('assetFields.location')}
          hint={t('assetForm.locationHint')}
        />
        <BarcodeList />
      </FormSection>
      <CustomFieldList />
    </>
  );
};

export default OptionalSections;
