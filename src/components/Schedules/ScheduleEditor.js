import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import Icon from '@components/Icons/Icon';
import {useLookup} from '@providers/LookupProvider';
import {describeInterval, findMeterUnit} from '@utils/describeSchedule';
import {joinDetails} from '@utils/text';
import {MAX_SCHEDULE_COUNT} from './scheduleSchema';
import ScheduleSheet from './ScheduleSheet';

const ICONS_BY_UNIT = {
  shift: 'account-clock-outline',
  day: 'calendar-week',
  month: 'calendar-month-outline',
  meter: 'gauge',
};

/**
 * Lists `schedules`, primary first, and edits one at a time in a sheet.
 * @param props.onSave takes the settings and the edited schedule, which is undefined for a new one
 * @param props.canRemove takes a schedule and returns whether `onRemove` may receive it
 */
const ScheduleEditor = ({schedules, canRemove, onSave, onRemove, style}) => {
  const {t} = useTranslation();
  const templatesById = useLookup('template').byId;
  const teamsById = useLookup('team').byId;
  // The sheet's props are fixed when it opens, because a pull can reorder `schedules`.
  const [selection, setSelection] = useState(null);
  const meterUnit = findMeterUnit(schedules, templatesById);

  const openSheet = schedule =>
    setSelection({
      schedule,
      isPrimary: schedule === schedules[0],
      isRemovable: Boolean(schedule) && canRemove(schedule),
      otherSchedules: schedules.filter(other => other !== schedule),
    });

  return (
    <>
      <SectionCard style={style}>
        {schedules.map((schedule, index) => (
          <ListRow
            key={schedule.id ?? index}
            leading={
              <Icon name={ICONS_BY_UNIT[schedule.intervalUnit]} color="link" />
            }
            title={templatesById[schedule.templateId]?.name}
            subtitle={joinDetails(
              describeInterval(schedule, meterUnit),
              schedule.isUseBased
                ? t('schedules.useBased')
                : teamsById[schedule.teamId]?.name,
            )}
            onPress={() => openSheet(schedule)}
          />
        ))}
        {schedules.length < MAX_SCHEDULE_COUNT ? (
          <ListRow
            leading={<Icon name="plus" color="link" />}
            title={t('schedules.add')}
            titleColor="link"
            trailing={null}
            onPress={() => openSheet()}
          />
        ) : (
          <ListRow
            title={t('errors.schedule_count_invalid')}
            titleColor="secondaryText"
          />
        )}
      </SectionCard>
      {selection && (
        <ScheduleSheet
          schedule={selection.schedule}
          isPrimary={selection.isPrimary}
          otherSchedules={selection.otherSchedules}
          onSave={settings => onSave(settings, selection.schedule)}
          onRemove={
            selection.isRemovable
              ? () => onRemove(selection.schedule)
              : undefined
          }
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
};

export default ScheduleEditor;
