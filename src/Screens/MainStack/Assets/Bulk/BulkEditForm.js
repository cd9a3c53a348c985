import {useTranslation} from 'react-i18next';
import {lazy, object, string} from 'yup';
import {useEditAssetsMutation} from '@api/assetsApi';
import AssetRowList from '@components/Assets/AssetRowList';
import SectionCard from '@components/Cards/SectionCard';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FormSection from '@components/Forms/FormSection';
import IntervalField, {INTERVAL_SCHEMA} from '@components/Forms/IntervalField';
import SelectField from '@components/Forms/SelectField';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {useLookup} from '@providers/LookupProvider';
import {AppError} from '@utils/AppError';
import {selectChangedValues} from '@utils/formChanges';
import {buildRecordOptions} from '@utils/text';
import {defineOptionalText} from '@utils/validation';
import {BULK_RESULT_ROUTE} from '../routeNames';

/** A blank field keeps each asset's own value. */
const INITIAL_VALUES = {
  category: '',
  make: '',
  model: '',
  templateId: '',
  intervalDays: '',
  responsibleTeamId: '',
};

const SCHEMA = object({
  make: defineOptionalText(),
  model: defineOptionalText(),
  intervalDays: lazy(text => (text ? INTERVAL_SCHEMA : string())),
});

const OptionalSelectField = ({options, ...fieldProps}) => {
  const {t} = useTranslation();
  const unchangedOption = {value: '', label: t('bulkAssets.edit.unchanged')};
  return (
    <SelectField
      {...fieldProps}
      placeholder={unchangedOption.label}
      options={
        fieldProps.value === '' ? options : [unchangedOption, ...options]
      }
    />
  );
};

/** Takes the parameter `assetIds`. */
const BulkEditForm = ({route, navigation}) => {
  const {t} = useTranslation();
  const closeForm = useCloseForm();
  const [editAssets] = useEditAssetsMutation();
  const categories = useLookup('category').list;
  const templates = useLookup('template').list.filter(
    template => !template.archivedAt,
  );
  const teams = useLookup('team').list;
  const {assetIds} = route.params;
  const count = assetIds.length;
  const placeholder = t('bulkAssets.edit.unchanged');

  const submitChanges = values => {
    const changes = selectChangedValues(INITIAL_VALUES, values);
    if (Object.keys(changes).length === 0) {
      throw new AppError('no_changes', 'changes must have at least 1 field.');
    }
    return editAssets({assetIds, changes}).unwrap();
  };

  const showResult = result =>
    result.refusals.length > 0
      ? navigation.replace(BULK_RESULT_ROUTE, {operation: 'edit', ...result})
      : closeForm(t('bulkAssets.edit.done', {count: result.acceptedCount}));

  return (
    <FormScreen
      title={t('bulkAssets.edit.title')}
      subtitle={t('bulkAssets.edit.subtitle')}
      submitLabel={t('bulkAssets.edit.submit', {count})}
      initialValues={INITIAL_VALUES}
      schema={SCHEMA}
      onSubmit={submitChanges}
      onSaved={showResult}>
      <FormSection title={t('assetForm.details')}>
        {categories.length > 0 && (
          <FormField
            name="category"
            as={OptionalSelectField}
            label={t('assetFields.category')}
            hint={t('bulkAssets.edit.categoryHint')}
            options={categories.map(({name}) => ({value: name, label: name}))}
          />
        )}
        <FormField
          name="make"
          label={t('assetFields.make')}
          placeholder={placeholder}
        />
        <FormField
          name="model"
          label={t('assetFields.model')}
          placeholder={placeholder}
        />
      </FormSection>
      <FormSection
        title={t('assetForm.checks')}
        hint={t('bulkAssets.edit.checksHint')}>
        <FormField
          name="templateId"
          as={OptionalSelectField}
          label={t('assetFields.template')}
          options={buildRecordOptions(templates)}
        />
        <FormField
          name="intervalDays"
          as={IntervalField}
          placeholder={placeholder}
        />
        {teams.length > 0 && (
          <FormField
            name="responsibleTeamId"
            as={OptionalSelectField}
            label={t('assetFields.team')}
            options={[
              {value: null, label: t('assetForm.noTeam')},
              ...buildRecordOptions(teams),
            ]}
          />
        )}
      </FormSection>
      <SectionCard title={t('assets.count', {count})}>
        <AssetRowList assetIds={assetIds} />
      </SectionCard>
    </FormScreen>
  );
};

export default BulkEditForm;
