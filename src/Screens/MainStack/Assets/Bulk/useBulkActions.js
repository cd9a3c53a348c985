import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {MAX_BULK_ASSET_COUNT, MAX_LABEL_COUNT} from '@constants/limits';
import {ROUTES} from '@constants/routeNames';
import {useToast} from '@providers/ToastProvider';
import {BULK_EDIT_ROUTE} from '../routeNames';

/** Returns the actions on `assetIds`. One that cannot take that many assets says so when it is pressed. */
export const useBulkActions = (assetIds, openArchiveSheet) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showNotice} = useToast();

  const runWithinLimit = (runAction, maxCount = MAX_BULK_ASSET_COUNT) => {
    if (assetIds.length === 0) {
      showNotice(t('bulkAssets.noneSelected'));
    } else if (assetIds.length > maxCount) {
      showNotice(t('bulkAssets.tooMany', {maxCount}));
    } else {
      runAction();
    }
  };
  const openRoute = (routeName, maxCount) =>
    runWithinLimit(() => navigation.navigate(routeName, {assetIds}), maxCount);

  return {
    editAction: {
      label: t('bulkAssets.edit.action'),
      onPress: () => openRoute(BULK_EDIT_ROUTE),
    },
    otherActions: [
      {
        icon: 'qrcode',
        label: t('bulkAssets.printLabels'),
        onPress: () => openRoute(ROUTES.PRINT_LABELS, MAX_LABEL_COUNT),
      },
      {
        icon: 'clipboard-account-outline',
        label: t('bulkAssets.assign'),
        onPress: () => openRoute(ROUTES.ASSIGNMENT_FORM),
      },
      {
        icon: 'truck-outline',
        label: t('bulkAssets.move'),
        onPress: () => openRoute(ROUTES.TRANSFER_ASSETS),
      },
      {
        icon: 'archive-outline',
        label: t('bulkAssets.archive.action'),
        isDestructive: true,
        onPress: () => runWithinLimit(openArchiveSheet),
      },
    ],
  };
};
