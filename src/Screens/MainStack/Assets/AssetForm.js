import {useTranslation} from 'react-i18next';
import {array, object, string} from 'yup';
import {useSaveAssetMutation} from '@api/assetsApi';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import SelectField from '@components/Forms/SelectField';
import PhotoField from '@components/Media/PhotoField';
import PendingScreen from '@components/States/PendingScreen';
import {CODE_INPUT} from '@components/TextInput/keyboards';
import {MAX_REFERENCE_PHOTO_COUNT} from '@constants/limits';
import {ROUTES} from '@constants/routeNames';
import {useSyncEngine} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import i18n from '@translations/i18n';
import {useClientId} from '@utils/Hooks/useClientId';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {buildRecordOptions} from '@utils/text';
import {
  defineOptionalText,
  defineRequiredChoice,
  defineRequiredText,
} from '@utils/validation';
import CategoryField from './CategoryField';
import IntervalField, {
  DEFAULT_INTERVAL_DAYS,
  INTERVAL_SCHEMA,
} from '@components/Forms/IntervalField';

const MAX_TAG_LENGTH = 40;

const SCHEMA = object({
  photoKeys: array().min(1, i18n.t('validation.photoRequired')),
  name: defineRequiredText(),
  category: defineOptionalText(),
  serial: defineOptionalText(),
  assetTag: defineOptionalText(MAX_TAG_LENGTH),
  siteId: defineRequiredChoice(),
  templateId: defineRequiredChoice(),
  intervalDays: INTERVAL_SCHEMA,
  responsibleTeamId: string().nullable(),
});

const buildInitialValues = (asset, sites) => ({
  photoKeys: asset?.photoKeys ?? [],
  name: asset?.name ?? '',
  category: asset?.category ?? '',
  serial: asset?.serial ?? '',
  assetTag: asset?.assetTag ?? '',
  siteId: asset?.siteId ?? (sites.length === 1 ? sites[0].id : ''),
  templateId: asset?.templateId ?? '',
  intervalDays: String(asset?.intervalDays ?? DEFAULT_INTERVAL_DAYS),
  responsibleTeamId: asset?.responsibleTeamId ?? null,
});

const AssetForm = ({route, navigation}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const {outbox} = useSyncEngine();
  const [saveAsset] = useSaveAssetMutation();
  const getClientId = useClientId();
  const id = route.params?.id;
  const asset = useLocalRecord('asset', id);
  const sites = useLookup('site').list;
  const teams = useLookup('team').list;
  const templates = useLookup('template').list.filter(
    template => !template.archivedAt || template.id === asset?.templateId,
  );
  const title = t(id ? 'assetForm.editTitle' : 'assetForm.addTitle');
  if (id && !asset) {
    return <PendingScreen title={title} isMissing={asset === null} />;
  }

  const templateOptions = templates.map(template => ({
    value: template.id,
    label: template.name,
    hint: t(
      template.needsReview
        ? 'assetForm.starterTemplate'
        : 'templates.itemCount',
      {count: template.items.length},
    ),
  }));

  const submitAsset = async values => {
    await outbox.uploadMedia(values.photoKeys);
    const identity = id ? {id} : {clientId: getClientId(values)};
    return saveAsset({...identity, ...values}).unwrap();
  };

  const showSavedAsset = savedAsset => {
    showSuccess(t('assetForm.saved', {name: savedAsset.name}));
    if (id) {
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.ASSET_DETAIL, {id: savedAsset.id});
    }
  };

  return (
    <FormScreen
      title={title}
      submitLabel={t('assetForm.save')}
      initialValues={buildInitialValues(asset, sites)}
      schema={SCHEMA}
      onSubmit={submitAsset}
      onSaved={showSavedAsset}>
      <FormSection title={t('assetForm.details')}>
        <FormField
          name="photoKeys"
          as={PhotoField}
          kind="reference"
          maxCount={MAX_REFERENCE_PHOTO_COUNT}
          isRequired
          label={t('photos.label')}
          hint={t('assetForm.photosHint')}
        />
        <FormField name="name" isRequired label={t('assetFields.name')} />
        <FormField
          name="category"
          as={CategoryField}
          label={t('assetFields.category')}
        />
        <FormField
          name="serial"
          label={t('assetFields.serial')}
          {...CODE_INPUT}
        />
        <FormField
          name="assetTag"
          label={t('assetFields.tag')}
          hint={id ? '' : t('assetForm.tagHint')}
          {...CODE_INPUT}
        />
        <FormField
          name="siteId"
          as={SelectField}
          isRequired
          label={t('assetFields.site')}
          options={buildRecordOptions(sites)}
        />
      </FormSection>
      <FormSection title={t('assetForm.checks')}>
        <FormField
          name="templateId"
          as={SelectField}
          isRequired
          label={t('assetFields.template')}
          options={templateOptions}
        />
        <FormField name="intervalDays" as={IntervalField} isRequired />
        {teams.length > 0 && (
          <FormField
            name="responsibleTeamId"
            as={SelectField}
            label={t('assetFields.team')}
            hint={t('assetForm.teamHint')}
            options={[
              {value: null, label: t('assetForm.noTeam')},
              ...buildRecordOptions(teams),
            ]}
          />
        )}
      </FormSection>
    </FormScreen>
  );
};

export default AssetForm;
