import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import FormField from '@components/Forms/FormField';
import FormSection from '@components/Forms/FormSection';
import RadioListField from '@components/Forms/RadioListField';
import TemporaryPasswordField from './TemporaryPasswordField';

const JOIN_METHODS = ['invitation', 'password'];

const JoinMethodSection = () => {
  const {t} = useTranslation();
  const {joinMethod} = useFormikContext().values;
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
      {joinMethod === 'password' && <TemporaryPasswordField />}
    </FormSection>
  );
};

export default JoinMethodSection;
