import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import TextField from '@components/TextInput/TextField';
import {MAX_TEXT_LENGTH} from '@constants/limits';
import {buildMissingReportEntry} from '@domain/missingReport';
import {useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';

/** Reports `asset` as missing through the outbox. The other props are those of `ConfirmSheet`. */
const MissingReportSheet = ({asset, ...sheetProps}) => {
  const {t} = useTranslation();
  const {outbox} = useSyncEngine();
  const {showSuccess} = useToast();
  const [note, setNote] = useState('');
  const {name, assetTag} = asset;

  const submitReport = async () => {
    await outbox.submitEntries([
      buildMissingReportEntry({assetIds: [asset.id], note: note.trim()}),
    ]);
    setNote('');
    showSuccess(t('missing.done', {name}));
  };

  return (
    <ConfirmSheet
      {...sheetProps}
      isDestructive
      title={t('missing.title')}
      message={t('missing.message', {name, assetTag})}
      confirmLabel={t('missing.confirm')}
      onConfirm={submitReport}>
      {Boolean(asset.loanDueAt) && <Banner message={t('missing.onLoan')} />}
      <TextField
        label={t('missing.note')}
        hint={t('missing.noteHint')}
        multiline
        maxLength={MAX_TEXT_LENGTH}
        value={note}
        onChangeText={setNote}
      />
    </ConfirmSheet>
  );
};

export default MissingReportSheet;
