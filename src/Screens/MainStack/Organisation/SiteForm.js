import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useDeleteSiteMutation, useSaveSiteMutation} from '@api/organisationApi';
import DeleteRecordButton from '@components/Forms/DeleteRecordButton';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import GeofenceFields, {
  EMPTY_GEOFENCE,
  GEOFENCE_RULES,
} from '@components/Forms/GeofenceFields';
import SelectField from '@components/Forms/SelectField';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {useLookup} from '@providers/LookupProvider';
import {useRecordSave} from '@utils/Hooks/useRecordSave';
import {
  defineOptionalText,
  defineRequiredChoice,
  defineRequiredText,
} from '@utils/validation';
import {buildTimeZoneOptions, DEFAULT_TIME_ZONE} from './timeZones';

const MAX_ADDRESS_LENGTH = 300;

const SCHEMA = object({
  name: defineRequiredText(),
  address: defineOptionalText(MAX_ADDRESS_LENGTH),
  timeZone: defineRequiredChoice(),
  ...GEOFENCE_RULES,
});

const EMPTY_SITE = {
  address: '',
  timeZone: DEFAULT_TIME_ZONE,
  ...EMPTY_GEOFENCE,
};

const buildInitialValues = ({lat, lng, radiusM, ...site}) => ({
  ...site,
  lat: String(lat),
  lng: String(lng),
  radiusM: String(radiusM),
});

const SiteForm = ({route}) => {
  const {t} = useTranslation();
  // Copied into state, because a deleted site leaves the lookup before this form closes.
  const [site] = useState(useLookup('site').byId[route.params?.id]);
  const [saveSite] = useSaveSiteMutation();
  const submitSite = useRecordSave(saveSite, site?.id);
  const [deleteSite] = useDeleteSiteMutation();
  const closeForm = useCloseForm();
  const initialValues = buildInitialValues(
    site ?? {...EMPTY_SITE, name: route.params?.name ?? ''},
  );

  return (
    <FormScreen
      title={t(site ? 'sites.edit' : 'sites.add')}
      headerActions={
        site && (
          <DeleteRecordButton
            title={t('organisation.deleteTitle', {name: site.name})}
            successMessage={t('organisation.deleted', {name: site.name})}
            label={t('sites.delete')}
            message={t('sites.deleteMessage')}
            onDelete={() => deleteSite(site.id).unwrap()}
          />
        )
      }
      submitLabel={t('sites.save')}
      initialValues={initialValues}
      schema={SCHEMA}
      onSubmit={submitSite}
      onSaved={({name}) => closeForm(t('organisation.saved', {name}))}>
      <FormSection title={t('sites.details')}>
        <FormField
          name="name"
          isRequired
          label={t('createOrganisation.siteName')}
          autoCapitalize="words"
        />
        <FormField
          name="address"
          label={t('sites.address')}
          autoCapitalize="words"
        />
        <FormField
          name="timeZone"
          as={SelectField}
          isRequired
          label={t('sites.timeZone')}
          hint={t('sites.timeZoneHint')}
          options={buildTimeZoneOptions(initialValues.timeZone)}
        />
      </FormSection>
      <FormSection title={t('sites.position')} hint={t('sites.positionHint')}>
        <GeofenceFields />
      </FormSection>
    </FormScreen>
  );
};

export default SiteForm;
