import {useTranslation} from 'react-i18next';
import {useResolveIssueMutation} from '@api/issuesApi';
import NoteSheet from '@components/BottomSheets/NoteSheet';
import ActionButton from '@components/Buttons/ActionButton';
import PhotoField from '@components/Media/PhotoField';
import {useSyncEngine} from '@providers/AccountContext';
import {useToast} from '@providers/ToastProvider';
import {useRestorableState} from '@utils/Hooks/useRestorableState';
import RepairFields, {buildRepairBody, EMPTY_REPAIR} from './RepairFields';

const ResolveIssueSheet = ({issue, ...sheetProps}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const {outbox} = useSyncEngine();
  const [resolveIssue] = useResolveIssueMutation();
  const [photoKeys, setPhotoKeys] = useRestorableState('resolutionPhotos', []);
  const [repair, setRepair] = useRestorableState('repair', null);

  const submitResolution = async note => {
    const repairBody = buildRepairBody(repair ?? EMPTY_REPAIR);
    await outbox.uploadMedia([...photoKeys, ...repairBody.jobSheetKeys]);
    await resolveIssue({id: issue.id, note, photoKeys, ...repairBody}).unwrap();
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
      {repair ? (
        <RepairFields
          value={repair}
          onChange={changes => setRepair(current => ({...current, ...changes}))}
        />
      ) : (
        <ActionButton
          variant="secondary"
          icon="wrench-outline"
          label={t('repair.add')}
          onPress={() => setRepair(EMPTY_REPAIR)}
        />
      )}
    </NoteSheet>
  );
};

export default ResolveIssueSheet;
