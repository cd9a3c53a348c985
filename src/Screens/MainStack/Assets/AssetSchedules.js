import {useState} from 'react';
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
import {useClientId} from '@utils/Hooks/useClientId';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';

const selectChangedSettings = (settings, schedule) =>
  Object.fromEntries(
    Object.entries(settings).filter(([key, value]) => value !== schedule[key]),
  );

/** Route parameter: the asset's `id`. Each change is saved at once. */
const AssetSchedules = ({route}) => {
  const {t} = useTranslation();
  const {showSuccess} = useToast();
  const [saveSchedule] = useSaveScheduleMutation();
  const [deleteSchedule] = useDeleteScheduleMutation();
  const getClientId = useClientId();
  // Part of what identifies a request, so that the same settings can be added again later.
  const [savedCount, setSavedCount] = useState(0);
  const asset = useLocalRecord('asset', route.params.id);
  const title = t('schedules.title');
  if (!asset) {
    return <PendingScreen title={title} isMissing={asset === null} />;
  }

  const submitSettings = async (settings, schedule) => {
    await saveSchedule(
      schedule
        ? {id: schedule.id, ...selectChangedSettings(settings, schedule)}
        : {
            clientId: getClientId({settings, savedCount}),
            assetId: asset.id,
            ...settings,
          },
    ).unwrap();
    setSavedCount(savedCount + 1);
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
          subtitle={joinDetails(asset.assetTag, asset.name)}
        />
      }>
      <ScrollContent>
        <ScheduleEditor
          schedules={asset.schedules}
          canRemove={schedule => schedule !== asset.schedules[0]}
          onSave={submitSettings}
          onRemove={removeSchedule}
        />
        <AppText variant="secondary">{t('schedules.hint')}</AppText>
      </ScrollContent>
    </ScreenLayout>
  );
};

export default AssetSchedules;
