import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useResolveIssueMutation} from '@api/issuesApi';
import NoteSheet from '@components/BottomSheets/NoteSheet';
import PhotoField from '@components/Media/PhotoField';
import {useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';

const ResolveIssueSheet = ({issue, ...sheetProps}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const {outbox} = useSyncEngine();
  const [resolveIssue] = useResolveIssueMutation();
  const [photoKeys, setPhotoKeys] = useState([]);

  const submitResolution = async note => {
    await outbox.uploadMedia(photoKeys);
    await resolveIssue({id: issue.id, note, photoKeys}).unwrap();
  };

  return (
    <NoteSheet
      {...sheetProps}
      title={t('resolveIssue.title')}
      message={t(
        issue.isBlocking ? 'resolveIssue.blockingHint' : 'resolveIssue.hint',
      )}
      label={t('resolveIssue.note')}
      confirmLabel={t('resolveIssue.confirm')}
      onSubmit={submitResolution}
      onConfirmed={() => showSuccess(t('resolveIssue.done'))}>
      <PhotoField
        label={t('resolveIssue.photos')}
        value={photoKeys}
        onChange={setPhotoKeys}
      />
    </NoteSheet>
  );
};

export default ResolveIssueSheet;
