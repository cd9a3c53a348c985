import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {lazy, mixed, object} from 'yup';
import Banner from '@components/Banners/Banner';
import Card from '@components/Cards/Card';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import FieldFrame from '@components/Forms/FieldFrame';
import SwitchRow from '@components/Forms/SwitchRow';
import {useCloseForm} from '@components/Forms/useCloseForm';
import {INTEGER_INPUT} from '@components/TextInput/keyboards';
import {useLookup} from '@providers/LookupProvider';
import i18n from '@translations/i18n';
import {useRecordSave} from '@utils/Hooks/useRecordSave';
import {
  defineInteger,
  defineOptionalText,
  defineRequiredText,
} from '@utils/validation';

const MAX_INTERVAL_MONTHS = 240;
const NEW_TYPE = {name: '', intervalMonths: null, basis: '', isArchived: false};

const defineSchema = otherNames =>
  object({
    name: defineRequiredText().notOneOf(
      otherNames,
      i18n.t('recordTypes.nameInUse'),
    ),
    intervalMonths: lazy(text =>
      text
        ? defineInteger(1, MAX_INTERVAL_MONTHS)
        : mixed()
            .nullable()
            .transform(() => null),
    ),
    basis: defineOptionalText(),
  });

const ArchiveField = ({error, ...switchProps}) => (
  <FieldFrame error={error}>
    <SwitchRow {...switchProps} />
  </FieldFrame>
);

/** Edits the type with `id`, or adds one. `saveType` is the trigger of a `defineSaveEndpoint`. */
const RecordTypeForm = ({entity, id, saveType}) => {
  const {t} = useTranslation();
  const {list, byId} = useLookup(entity);
  const [storedType] = useState(byId[id] ?? NEW_TYPE);
  const {name, intervalMonths, basis, isArchived} = storedType;
  // Fixed at mount, because after a lost response `list` gains the type that this form is adding.
  const [schema] = useState(() =>
    defineSchema(
      list.map(type => type.name).filter(otherName => otherName !== name),
    ),
  );
  const submitType = useRecordSave(saveType, id);
  const closeForm = useCloseForm();

  return (
    <FormScreen
      title={t(id ? 'recordTypes.edit' : 'recordTypes.add')}
      submitLabel={t('recordTypes.save')}
      initialValues={{
        name,
        intervalMonths: String(intervalMonths ?? ''),
        basis,
        isArchived,
      }}
      schema={schema}
      onSubmit={submitType}
      onSaved={savedType =>
        closeForm(t('organisation.saved', {name: savedType.name}))
      }>
      <Banner message={t(`${entity}.notice`)} />
      <Card>
        <FormField name="name" isRequired label={t('recordTypes.name')} />
        <FormField
          name="intervalMonths"
          {...INTEGER_INPUT}
          label={t('recordTypes.usualInterval')}
          suffix={t('recordTypes.months')}
          hint={t('recordTypes.usualIntervalHint')}
        />
        <FormField
          name="basis"
          label={t('recordTypes.basis')}
          hint={t('recordTypes.basisHint')}
        />
        {id && (
          <FormField
            name="isArchived"
            as={ArchiveField}
            label={t('recordTypes.archived')}
            hint={t('recordTypes.archivedHint')}
          />
        )}
      </Card>
    </FormScreen>
  );
};

export default RecordTypeForm;
