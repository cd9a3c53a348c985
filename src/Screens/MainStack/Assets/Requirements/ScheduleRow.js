import {useTranslation} from 'react-i18next';
import MenuSheet from '@components/BottomSheets/MenuSheet';
import {useLookup} from '@providers/LookupProvider';
import {
  describeInterval,
  describeScheduleState,
  findMeterUnit,
} from '@utils/describeSchedule';
import {useSheet} from '@utils/Hooks/useSheet';
import {joinDetails} from '@utils/text';
import RequirementRow from './RequirementRow';
import {useInspectionAction} from './useInspectionAction';

const ScheduleRow = ({requirement, asset, timeZone, onOpenInspections}) => {
  const {t} = useTranslation();
  const menuSheet = useSheet();
  const {record: schedule, level, codes, isSuspended} = requirement;
  const {templateId} = schedule;
  const templatesById = useLookup('template').byId;
  const title = templatesById[templateId]?.name ?? t('schedules.unnamed');
  const action = useInspectionAction({assetId: asset.id, templateId});
  const state = isSuspended ? 'pending' : level;
  const showsDueReading =
    level === 'met' && !schedule.nextDueAt && schedule.nextDueReading !== null;
  // "Start check" opens only a required or primary inspection, so the menu starts any other early.
  const hasMenu = asset.schedules.length > 1;

  return (
    <>
      <RequirementRow
        state={state}
        title={title}
        subtitle={joinDetails(
          !showsDueReading &&
            describeInterval(
              schedule,
              asset.meterUnit || findMeterUnit(asset.schedules, templatesById),
            ),
          isSuspended
            ? t('schedules.state.suspended', {
                context: asset.missingSince ? 'missing' : undefined,
              })
            : describeScheduleState(schedule, {asset, codes, timeZone}),
        )}
        action={state === 'check_required' && action}
        onOpen={hasMenu ? menuSheet.openSheet : onOpenInspections}
      />
      <MenuSheet
        {...menuSheet.props}
        title={title}
        actions={[
          {
            icon: 'clipboard-check-outline',
            label: t('schedules.startEarly'),
            onPress: action.onPress,
          },
          {
            icon: 'history',
            label: t('schedules.openHistory'),
            onPress: onOpenInspections,
          },
        ]}
      />
    </>
  );
};

export default ScheduleRow;
