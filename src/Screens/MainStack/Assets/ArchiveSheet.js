import {useTranslation} from 'react-i18next';
import {useArchiveAssetMutation} from '@api/assetsApi';
import {useToast} from '@providers/ToastProvider';
import ArchiveReasonSheet from './ArchiveReasonSheet';

const ArchiveSheet = ({asset: {id, name, assetTag}, ...sheetProps}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [archiveAsset] = useArchiveAssetMutation();

  const submitReason = async reason => {
    await archiveAsset({id, reason}).unwrap();
    showSuccess(t('assetMenu.archive.done', {name}));
  };

  return (
    <ArchiveReasonSheet
      {...sheetProps}
      title={t('assetMenu.archive.title', {name, assetTag})}
      message={t('assetMenu.archive.message')}
      confirmLabel={t('assetMenu.archive.action')}
      onSubmit={submitReason}
    />
  );
};

export default ArchiveSheet;
