import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSaveAssetMutation} from '@api/assetsApi';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import SelectField from '@components/Forms/SelectField';
import PhotoField from '@components/Media/PhotoField';
import {CODE_INPUT} from '@components/TextInput/keyboards';
import {MAX_REFERENCE_PHOTO_COUNT} from '@constants/limits';
import {ROUTES} from '@constants/routeNames';
import {useSyncEngine} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import {useListMerge} from '@utils/Hooks/useListMerge';
import {useRecordCreation} from '@utils/Hooks/useRecordSave';
import {buildRecordOptions} from '@utils/text';
import {
  ASSET_LIST_MERGERS,
  buildAssetBody,
  buildAssetChanges,
  buildAssetCorrection,
  buildAssetSchema,
  buildAssetValues,
  isPhotoRequired,
} from './assetValues';
import CategoryDefaultsBanner from './CategoryDefaultsBanner';
import CategoryField from './CategoryField';
import OptionalSections from './OptionalSections';
import ScheduleSection from './ScheduleSection';

/** `asset` is absent for a new asset, which can start with a scanned `barcode`. */
const AssetEditor = ({title, asset, barcode}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const {outbox} = useSyncEngine();
  const [saveAsset] = useSaveAssetMutation();
  const {createRecord} = useRecordCreation(saveAsset, edit =>
    saveAsset(buildAssetCorrection(edit)).unwrap(),
  );
  const mergeLists = useListMerge({
    entity: 'asset',
    id: asset?.id,
    listMergers: ASSET_LIST_MERGERS,
  });
  const sites = useLookup('site').list;
  // `asset` follows other users' edits, which must not count as this user's changes.
  const [initialValues] = useState(() => ({
    ...buildAssetValues(asset, sites),
    ...(barcode && {barcodes: [barcode]}),
  }));
  const [schema] = useState(() => buildAssetSchema(asset));

  const updateAsset = async (values, earlierVersions) => {
    const changes = buildAssetChanges(earlierVersions, values);
    return saveAsset({
      id: asset.id,
      ...(await mergeLists(initialValues, changes)),
    }).unwrap();
  };

  const submitAsset = async (values, _changes, earlierVersions) => {
    await outbox.uploadMedia(values.photoKeys);
    return asset
      ? updateAsset(values, earlierVersions)
      : createRecord(buildAssetBody(values));
  };

  const showSavedAsset = savedAsset => {
    showSuccess(t('assetForm.saved', {name: savedAsset.name}));
    if (asset) {
      navigation.goBack();
    } else {
      navigation.replace(ROUTES.ASSET_DETAIL, {id: savedAsset.id});
    }
  };

  return (
    <FormScreen
      title={title}
      submitLabel={t('assetForm.save')}
      initialValues={initialValues}
      schema={schema}
      onSubmit={submitAsset}
      onSaved={showSavedAsset}>
      <FormSection title={t('assetForm.details')}>
        <FormField
          name="photoKeys"
          as={PhotoField}
          kind="reference"
          maxCount={MAX_REFERENCE_PHOTO_COUNT}
          isRequired={isPhotoRequired(asset)}
          label={t('photos.label')}
          hint={t('assetForm.photosHint')}
        />
        <FormField name="name" isRequired label={t('assetFields.name')} />
        <FormField name="category" as={CategoryField} isNewAsset={!asset} />
        {asset && <CategoryDefaultsBanner asset={asset} />}
        <FormField
          name="serial"
          label={t('assetFields.serial')}
          {...CODE_INPUT}
        />
        <FormField
          name="assetTag"
          label={t('assetFields.tag')}
          hint={!asset && t('assetForm.tagHint')}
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
      <ScheduleSection asset={asset} />
      <OptionalSections />
    </FormScreen>
  );
};

export default AssetEditor;
