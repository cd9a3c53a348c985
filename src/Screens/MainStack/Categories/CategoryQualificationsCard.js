import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {useSaveCategoryMutation} from '@api/categoriesApi';
import Banner from '@components/Banners/Banner';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import TextRow from '@components/Cards/TextRow';
import OptionRow from '@components/Forms/OptionRow';
import IconCircle from '@components/Icons/IconCircle';
import {QUALIFICATION_ICON} from '@components/Qualifications/useValidity';
import {listQualifiedUserIds} from '@domain/qualifications';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import {describeAlternatives} from '@utils/describeQualification';
import {mergeListChanges} from '@utils/formChanges';
import {useListMerge} from '@utils/Hooks/useListMerge';
import {useSheet, useSheetState} from '@utils/Hooks/useSheet';
import {useSiteDate} from '@utils/Hooks/useSiteDate';

const useQualifiedUserCount = typeIds => {
  const usersById = useLookup('user').byId;
  const qualifications = useLookup('qualification').list;
  return listQualifiedUserIds(qualifications, {
    typeIds,
    today: useSiteDate(),
  }).filter(userId => usersById[userId]?.active).length;
};

/** The qualifications of which a user of the assets of `category` needs one, and the sheet that edits them. */
const CategoryQualificationsCard = ({category: {id, qualificationTypeIds}}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const sheet = useSheet();
  const types = useLookup('qualificationType');
  const [saveCategory] = useSaveCategoryMutation();
  const mergeLists = useListMerge({
    entity: 'category',
    id,
    listMergers: {qualificationTypeIds: mergeListChanges},
  });
  const [initialIds] = useSheetState(sheet.props.isOpen, qualificationTypeIds);
  const [selectedIds, setSelectedIds] = useSheetState(
    sheet.props.isOpen,
    qualificationTypeIds,
  );
  const qualifiedCount = useQualifiedUserCount(qualificationTypeIds);
  const selectedQualifiedCount = useQualifiedUserCount(selectedIds);
  const offeredTypes = types.list.filter(
    type => !type.isArchived || qualificationTypeIds.includes(type.id),
  );

  const saveSelection = async () => {
    const changes = await mergeLists(
      {qualificationTypeIds: initialIds},
      {qualificationTypeIds: selectedIds},
    );
    await saveCategory({id, ...changes}).unwrap();
  };
  const toggleType = typeId =>
    setSelectedIds(
      selectedIds.includes(typeId)
        ? selectedIds.filter(selectedId => selectedId !== typeId)
        : [...selectedIds, typeId],
    );

  return (
    <>
      <SectionCard
        title={t('categoryQualifications.title')}
        action={{
          label: t('categoryQualifications.change'),
          onPress: sheet.openSheet,
        }}>
        {qualificationTypeIds.length > 0 ? (
          <ListRow
            leading={<IconCircle icon={QUALIFICATION_ICON} />}
            title={describeAlternatives(qualificationTypeIds, types.byId)}
            subtitle={t('categoryQualifications.holders', {
              count: qualifiedCount,
            })}
          />
        ) : (
          <TextRow text={t('categoryQualifications.anyone')} />
        )}
      </SectionCard>
      <ConfirmSheet
        {...sheet.props}
        title={t('categoryQualifications.title')}
        message={t('categoryQualifications.hint')}
        confirmLabel={t('common.save')}
        onConfirm={saveSelection}
        onConfirmed={() => showSuccess(t('categoryQualifications.saved'))}>
        <View>
          {offeredTypes.map(type => (
            <OptionRow
              key={type.id}
              isMultiple
              title={type.name}
              isSelected={selectedIds.includes(type.id)}
              onPress={() => toggleType(type.id)}
            />
          ))}
        </View>
        {selectedIds.length > 0 && (
          <Banner
            tone={selectedQualifiedCount === 0 ? 'warning' : 'info'}
            title={t('categoryQualifications.holders', {
              count: selectedQualifiedCount,
            })}
            message={t('categoryQualifications.effect')}
          />
        )}
      </ConfirmSheet>
    </>
  );
};

export default CategoryQualificationsCard;
