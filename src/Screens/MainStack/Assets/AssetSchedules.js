import {useTranslation} from 'react-i18next';
import {
  useDeleteScheduleMutation,
  useSaveScheduleMutation,
} from '@api/schedulesApi';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ScrollContent from '@components/Layout/ScrollContent';
import ScheduleEditor from '@components/Schedules/ScheduleEditor';
import PendingScreen from '@components/States/PendingScreen';
import AppText from '@components/Text/AppText';
import {useToast} from '@providers/ToastProvider';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {useRecordCreation} from '@utils/Hooks/useRecordSave';
import {joinDetails} from '@utils/text';

/** Route parameter: the asset's `id`. Each change is saved at once. */
const AssetSchedules = ({route}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [saveSchedule] = useSaveScheduleMutation();
  const [deleteSchedule] = useDeleteScheduleMutation();
  const {createRecord, clearAttempts} = useRecordCreation(saveSchedule);
  const asset = useLocalRecord('asset', route.params.id);
  const title = t('schedules.title');
  if (!asset) {
    return <PendingScreen title={title} isMissing={asset === null} />;
  }

  const submitSettings = async (settings, schedule, changes) => {
    if (schedule) {
      await saveSchedule({id: schedule.id, ...changes}).unwrap();
    } else {
      await createRecord({assetId: asset.id, ...settings});
    }
    showSuccess(t('schedules.saved'));
  };

  const removeSchedule = async ({id}) => {
    await deleteSchedule(id).unwrap();
    showSuccess(t('schedules.removed'));
  };

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={title}
          subtitle={joinDetails(asset.name, asset.assetTag)}
        />
      }>
      <ScrollContent>
        <ScheduleEditor
          schedules={asset.schedules}
          canRemove={schedule => schedule !== asset.schedules[0]}
          onSave={submitSettings}
          onRemove={removeSchedule}
          onOpen={clearAttempts}
        />
        <AppText variant="secondary">{t('schedules.hint')}</AppText>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default AssetSchedules;
