import {useFormikContext} from 'formik';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FormField from '@components/Forms/FormField';
import {FormScrollContext} from '@components/Forms/FormScrollContext';
import FormSection from '@components/Forms/FormSection';
import RadioListField from '@components/Forms/RadioListField';
import TemporaryPasswordField from './TemporaryPasswordField';

const JOIN_METHODS = ['invitation', 'password'];

const JoinMethodSection = () => {
  const {t} = useTranslation();
  const {joinMethod} = useFormikContext().values;
  const {scrollToEnd} = useContext(FormScrollContext);
  return (
    <FormSection title={t('personForm.joinMethod')}>
      <FormField
        name="joinMethod"
        as={RadioListField}
        groupLabel={t('personForm.joinMethod')}
        options={JOIN_METHODS.map(value => ({
          value,
          label: t(`personForm.joinMethods.${value}`),
          hint: t(`personForm.joinMethodHints.${value}`),
        }))}
      />
      {joinMethod === 'password' && (
        // The field mounts below the viewport, and its value is never shown again.
        <View onLayout={scrollToEnd}>
          <TemporaryPasswordField />
        </View>
      )}
    </FormSection>
  );
};

export default JoinMethodSection;
