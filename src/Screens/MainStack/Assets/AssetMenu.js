import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDeleteAssetMutation, useRestoreAssetMutation} from '@api/assetsApi';
import MissingReportSheet from '@components/Assets/MissingReportSheet';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import IconButton from '@components/Buttons/IconButton';
import MoreActionsButton from '@components/Buttons/MoreActionsButton';
import {ROUTES} from '@constants/routeNames';
import {canReportMissing} from '@domain/missingReport';
import {isArchived} from '@domain/restrictions';
import {useHasRole} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {LOAN_ROUTES} from '@screens/MainStack/Loans/routeNames';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useSheet} from '@utils/Hooks/useSheet';
import ArchiveSheet from './ArchiveSheet';

const AssetMenu = ({asset, onDeleted}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const isSupervisor = useHasRole('supervisor');
  const menuSheet = useSheet();
  const missingSheet = useSheet();
  const archiveSheet = useSheet();
  const deletionSheet = useSheet();
  const [deleteAsset] = useDeleteAssetMutation();
  const [restoreAsset] = useRestoreAssetMutation();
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
    onPress: () =>
      navigation.navigate(ROUTES.ASSIGNMENT_FORM, {assetIds: [id]}),
  };

  const certificatesAction = {
    icon: 'certificate-outline',
    label: t('certificates.history'),
    onPress: () =>
      navigation.navigate(ROUTES.CERTIFICATE_HISTORY, {assetId: id}),
  };

  const bookAction = !isArchived(asset) && {
    icon: 'calendar-plus',
    label: t('booking.forSomeone'),
    onPress: () =>
      navigation.navigate(LOAN_ROUTES.REQUEST_EQUIPMENT, {assetId: id}),
  };

  const transferAction = !isArchived(asset) && {
    icon: 'truck-outline',
    label: t('transfer.action'),
    onPress: () =>
      navigation.navigate(ROUTES.TRANSFER_ASSETS, {assetIds: [id]}),
  };

  const labelAction = !isArchived(asset) && {
    icon: 'qrcode',
    label: t('labels.printOne'),
    onPress: () => navigation.navigate(ROUTES.PRINT_LABELS, {assetIds: [id]}),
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
        onPress: (asset.hasHistory ? archiveSheet : deletionSheet).openSheet,
      };

  const missingAction = canReportMissing(asset) && {
    icon: 'map-marker-question-outline',
    label: t('missing.action'),
    hint: t('missing.actionHint'),
    onPress: missingSheet.openSheet,
  };

  const actions = isSupervisor
    ? [
        assignAction,
        bookAction,
        transferAction,
        certificatesAction,
        labelAction,
        missingAction,
        lifecycleAction,
      ]
    : [missingAction];

  return (
    <>
      {isSupervisor && (
        <IconButton
          icon="pencil-outline"
          size={24}
          label={t('assetForm.editTitle')}
          onPress={() => navigation.navigate(ROUTES.ASSET_FORM, {id})}
        />
      )}
      {actions.some(Boolean) && (
        <MoreActionsButton onPress={menuSheet.openSheet} />
      )}
      <MenuSheet {...menuSheet.props} title={name} actions={actions} />
      <MissingReportSheet {...missingSheet.props} asset={asset} />
      <ArchiveSheet {...archiveSheet.props} asset={asset} />
      <ConfirmSheet
        {...deletionSheet.props}
        isDestructive
        title={t('assetMenu.delete.title', {name, assetTag: asset.assetTag})}
        message={t('assetMenu.delete.message')}
        confirmLabel={t('assetMenu.delete.action')}
        onConfirmed={removeAsset}
      />
    </>
  );
};

export default AssetMenu;
