import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useUpdateOrganisationMutation} from '@api/organisationApi';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {useLookup} from '@providers/LookupProvider';
import {defineRequiredText} from '@utils/validation';

const SCHEMA = object({name: defineRequiredText()});

const OrganisationForm = () => {
  const {t} = useTranslation();
  const [organisation] = useLookup('organisation').list;
  const [updateOrganisation] = useUpdateOrganisationMutation();
  const closeForm = useCloseForm();

  return (
    <FormScreen
      title={t('organisation.title')}
      submitLabel={t('common.save')}
      initialValues={{name: organisation.name}}
      schema={SCHEMA}
      onSubmit={(_values, changes) => updateOrganisation(changes).unwrap()}
      onSaved={({name}) => closeForm(t('organisation.saved', {name}))}>
      <Card>
        <FormField
          name="name"
          isRequired
          label={t('createOrganisation.organisationName')}
          hint={t('organisation.nameHint')}
          autoCapitalize="words"
        />
      </Card>
    </FormScreen>
  );
};

export default OrganisationForm;
