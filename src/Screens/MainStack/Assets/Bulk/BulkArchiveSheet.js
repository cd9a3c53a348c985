import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useArchiveAssetsMutation} from '@api/assetsApi';
import {useToast} from '@providers/ToastProvider';
import ArchiveReasonSheet from '../ArchiveReasonSheet';
import {BULK_RESULT_ROUTE} from '../routeNames';

const BulkArchiveSheet = ({assetIds, onArchived, ...sheetProps}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {showSuccess} = useToast();
  const [archiveAssets] = useArchiveAssetsMutation();
  const resultRef = useRef(null);
  const count = assetIds.length;

  const submitReason = async reason => {
    resultRef.current = await archiveAssets({assetIds, reason}).unwrap();
  };

  const showResult = () => {
    const result = resultRef.current;
    onArchived();
    if (result.refusals.length > 0) {
      navigation.navigate(BULK_RESULT_ROUTE, {operation: 'archive', ...result});
    } else {
      showSuccess(t('bulkAssets.archive.done', {count: result.acceptedCount}));
    }
  };

  return (
    <ArchiveReasonSheet
      {...sheetProps}
      title={t('bulkAssets.archive.question', {count})}
      message={t('bulkAssets.archive.message', {count})}
      confirmLabel={t('bulkAssets.archive.submit', {count})}
      onSubmit={submitReason}
      onConfirmed={showResult}
    />
  );
};

export default BulkArchiveSheet;
