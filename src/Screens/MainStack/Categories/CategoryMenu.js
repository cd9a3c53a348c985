import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDeleteCategoryMutation} from '@api/categoriesApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import IconButton from '@components/Buttons/IconButton';
import MoreActionsButton from '@components/Buttons/MoreActionsButton';
import {useLookup} from '@providers/LookupProvider';
import {useToast} from '@providers/ToastProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';
import {CATEGORY_ROUTES} from './routeNames';

const CategoryMenu = ({category: {id, name}, assetCount, onEdit}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showNotice, showSuccess} = useToast();
  const menuSheet = useSheet();
  const deletionSheet = useSheet();
  const [deleteCategory] = useDeleteCategoryMutation();
  const hasOtherCategories = useLookup('category').list.length > 1;
  const inUseMessage = assetCount > 0 && t('categoryDetail.delete.inUse');

  const [removeCategory] = useAsyncAction(async () => {
    await deleteCategory(id).unwrap();
    showSuccess(t('categoryDetail.delete.done', {name}));
  });

  const actions = [
    hasOtherCategories && {
      icon: 'call-merge',
      label: t('mergeCategory.action'),
      hint: t('mergeCategory.actionHint'),
      onPress: () => navigation.navigate(CATEGORY_ROUTES.MERGE, {id, name}),
    },
    {
      icon: 'trash-can-outline',
      label: t('categoryDetail.delete.action'),
      hint: inUseMessage,
      isDestructive: true,
      onPress: inUseMessage
        ? () => showNotice(inUseMessage)
        : deletionSheet.openSheet,
    },
  ];

  return (
    <>
      <IconButton
        icon="pencil-outline"
        size={24}
        label={t('categoryForm.editTitle')}
        onPress={onEdit}
      />
      <MoreActionsButton onPress={menuSheet.openSheet} />
      <MenuSheet {...menuSheet.props} title={name} actions={actions} />
      <ConfirmSheet
        {...deletionSheet.props}
        isDestructive
        title={t('categoryDetail.delete.title', {name})}
        message={t('categoryDetail.delete.message')}
        confirmLabel={t('categoryDetail.delete.action')}
        onConfirmed={removeCategory}
      />
    </>
  );
};

export default CategoryMenu;
