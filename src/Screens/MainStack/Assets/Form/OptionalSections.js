import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import LinkButton from '@components/Buttons/LinkButton';
import FormField from '@components/Forms/FormField';
import FormSection from '@components/Forms/FormSection';
import BarcodeList from './BarcodeList';
import CustomFieldList from './CustomFieldList';

const OptionalSections = ({isInitiallyExpanded}) => {
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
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
