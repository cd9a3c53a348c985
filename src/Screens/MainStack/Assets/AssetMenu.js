import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDeleteAssetMutation, useRestoreAssetMutation} from '@api/assetsApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import IconButton from '@components/Buttons/IconButton';
import MoreActionsButton from '@components/Buttons/MoreActionsButton';
import {ROUTES} from '@constants/routeNames';
import {isArchived} from '@domain/restrictions';
import {useToast} from '@providers/ToastProvider';
import {useLabelExport} from '@screens/MainStack/Identify/useLabelExport';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';

const AssetMenu = ({asset, onDeleted}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const menuSheet = useSheet();
  const removalSheet = useSheet();
  const [deleteAsset] = useDeleteAssetMutation();
  const [restoreAsset] = useRestoreAssetMutation();
  const exportLabels = useLabelExport();
  const {id, name} = asset;
  const removal = asset.hasHistory ? 'archive' : 'delete';

  const [removeAsset] = useAsyncAction(async () => {
    const archivedAsset = await deleteAsset(id).unwrap();
    showSuccess(
      t(archivedAsset ? 'assetMenu.archive.done' : 'assetMenu.delete.done', {
        name,
      }),
    );
    if (!archivedAsset) {
      onDeleted();
    }
  });

  const [unarchiveAsset] = useAsyncAction(async () => {
    await restoreAsset(id).unwrap();
    showSuccess(t('assetMenu.restored', {name}));
  });

  const assignAction = !isArchived(asset) && {
    icon: 'clipboard-account-outline',
    label: t('routes.AssignmentForm'),
    onPress: () => navigation.navigate(ROUTES.ASSIGNMENT_FORM, {assetId: id}),
  };

  const labelAction = !isArchived(asset) && {
    icon: 'qrcode',
    label: t('labels.printOne'),
    onPress: () => exportLabels(asset.assetTag, {assetId: id}),
  };

  const lifecycleAction = isArchived(asset)
    ? {
        icon: 'archive-arrow-up-outline',
        label: t('assetMenu.restore'),
        onPress: unarchiveAsset,
      }
    : {
        icon: asset.hasHistory ? 'archive-outline' : 'trash-can-outline',
        label: t(`assetMenu.${removal}.action`),
        isDestructive: true,
        onPress: removalSheet.openSheet,
      };

  return (
    <>
      <IconButton
        icon="pencil-outline"
        size={24}
        label={t('assetForm.editTitle')}
        onPress={() => navigation.navigate(ROUTES.ASSET_FORM, {id})}
      />
      <MoreActionsButton onPress={menuSheet.openSheet} />
      <MenuSheet
        {...menuSheet.props}
        title={name}
        actions={[assignAction, labelAction, lifecycleAction]}
      />
      <ConfirmSheet
        {...removalSheet.props}
        isDestructive
        title={t(`assetMenu.${removal}.title`, {name})}
        message={t(`assetMenu.${removal}.message`)}
        confirmLabel={t(`assetMenu.${removal}.action`)}
        onConfirmed={removeAsset}
      />
    </>
  );
};

export default AssetMenu;
