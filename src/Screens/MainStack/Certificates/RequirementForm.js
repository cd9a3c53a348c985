import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useSaveCategoryMutation} from '@api/categoriesApi';
import Banner from '@components/Banners/Banner';
import Card from '@components/Cards/Card';
import DateField from '@components/Forms/DateField';
import DeleteRecordButton from '@components/Forms/DeleteRecordButton';
import FormField from '@components/Forms/FormField';
import FormScreen from '@components/Forms/FormScreen';
import {useCloseForm} from '@components/Forms/useCloseForm';
import RecordTypeField from '@components/RecordTypes/RecordTypeField';
import PendingScreen from '@components/States/PendingScreen';
import {useLookup} from '@providers/LookupProvider';
import {countUncertifiedAssets} from '@sync/queries/certificates';
import {formatDate} from '@utils/dates';
import {mergeListChanges} from '@utils/formChanges';
import {useListMerge} from '@utils/Hooks/useListMerge';
import {useLocalQuery} from '@utils/Hooks/useLocalQuery';
import {useSiteDate} from '@utils/Hooks/useSiteDate';
import {defineRequiredChoice} from '@utils/validation';

const SCHEMA = object({certificateTypeId: defineRequiredChoice()});
const LIST_MERGERS = {
  certificateRequirements: lists =>
    mergeListChanges(lists, requirement => requirement.certificateTypeId),
};

const BlockedCountBanner = ({category, today}) => {
  const {t} = useTranslation();
  const {certificateTypeId, requiredFrom} = useFormikContext().values;
  const isFuture = requiredFrom > today;
  const count = useLocalQuery(countUncertifiedAssets, {
    categoryName: category.name,
    certificateTypeId,
    date: isFuture ? requiredFrom : today,
  });
  if (!certificateTypeId || count === undefined) {
    return null;
  }
  return count === 0 ? (
    <Banner isAnnounced message={t('certificateRequirements.noneBlocked')} />
  ) : (
    <Banner
      isAnnounced
      tone={isFuture ? 'warning' : 'danger'}
      title={t(
        isFuture
          ? 'certificateRequirements.blockedLater'
          : 'certificateRequirements.blockedNow',
        {count, date: formatDate(requiredFrom)},
      )}
      message={t('certificateRequirements.blockedHint', {count})}
    />
  );
};

/** Adds a requirement to a category, or edits its requirement of `certificateTypeId`. */
const RequirementForm = ({route}) => {
  const {t} = useTranslation();
  const {categoryId, certificateTypeId = ''} = route.params;
  const category = useLookup('category').byId[categoryId];
  const today = useSiteDate();
  const [saveCategory] = useSaveCategoryMutation();
  const mergeLists = useListMerge({
    entity: 'category',
    id: categoryId,
    listMergers: LIST_MERGERS,
  });
  const closeForm = useCloseForm();
  const isEdited = requirement =>
    requirement.certificateTypeId === certificateTypeId;
  // Copied into state, because a removed requirement leaves the lookup before this form closes.
  const [storedRequirement] = useState(
    category?.certificateRequirements.find(isEdited),
  );
  if (!category) {
    return <PendingScreen title={t('certificateRequirements.add')} isMissing />;
  }

  const otherRequirements = category.certificateRequirements.filter(
    requirement => !isEdited(requirement),
  );
  /** Replaces `storedRequirement`, if there is one, with `certificateRequirements`, and keeps the others. */
  const saveRequirements = async certificateRequirements => {
    const changes = await mergeLists(
      {certificateRequirements: storedRequirement ? [storedRequirement] : []},
      {certificateRequirements},
    );
    return saveCategory({id: categoryId, ...changes}).unwrap();
  };

  return (
    <FormScreen
      title={t(
        storedRequirement
          ? 'certificateRequirements.edit'
          : 'certificateRequirements.add',
      )}
      subtitle={category.name}
      headerActions={
        storedRequirement && (
          <DeleteRecordButton
            title={t('certificateRequirements.removeTitle', {
              name: category.name,
            })}
            label={t('certificateRequirements.remove')}
            message={t('certificateRequirements.removeMessage')}
            successMessage={t('certificateRequirements.removed')}
            onDelete={() => saveRequirements([])}
          />
        )
      }
      submitLabel={t('certificateRequirements.save')}
      initialValues={
        storedRequirement ?? {certificateTypeId, requiredFrom: today}
      }
      schema={SCHEMA}
      onSubmit={requirement => saveRequirements([requirement])}
      onSaved={() => closeForm(t('certificateRequirements.saved'))}>
      <Card>
        <FormField
          name="certificateTypeId"
          as={RecordTypeField}
          entity="certificateType"
          excludedIds={otherRequirements.map(other => other.certificateTypeId)}
          isRequired
          label={t('certificates.type')}
        />
        <FormField
          name="requiredFrom"
          as={DateField}
          isRequired
          minimum={today}
          label={t('certificateRequirements.requiredFrom')}
          hint={t('certificateRequirements.requiredFromHint')}
        />
      </Card>
      <BlockedCountBanner category={category} today={today} />
    </FormScreen>
  );
};

export default RequirementForm;
