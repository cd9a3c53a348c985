import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useArchiveAssetMutation} from '@api/assetsApi';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ChoiceButtons from '@components/Forms/ChoiceButtons';
import {useToast} from '@providers/ToastProvider';

const ARCHIVE_REASONS = ['scrapped', 'sold', 'off_hired', 'lost', 'stolen'];

const ArchiveSheet = ({asset: {id, name}, onClose, ...sheetProps}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [archiveAsset] = useArchiveAssetMutation();
  const [{reason, hasAttempted}, setForm] = useState({});

  const submitArchiving = async () => {
    if (!reason) {
      setForm({hasAttempted: true});
      return false;
    }
    await archiveAsset({id, reason}).unwrap();
    showSuccess(t('assetMenu.archive.done', {name}));
    return true;
  };

  const closeSheet = () => {
    setForm({});
    onClose();
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('assetMenu.archive.title', {name})}
      message={t('assetMenu.archive.message')}
      confirmLabel={t('assetMenu.archive.action')}
      onConfirm={submitArchiving}
      onClose={closeSheet}>
      <ChoiceButtons
        label={t('archiveReasons.label')}
        isRequired
        columnCount={3}
        options={ARCHIVE_REASONS.map(value => ({
          value,
          label: t(`archiveReasons.${value}`),
        }))}
        value={reason}
        error={hasAttempted && t('archiveReasons.required')}
        onChange={newReason => setForm({reason: newReason})}
      />
    </ConfirmSheet>
  );
};

export default ArchiveSheet;
