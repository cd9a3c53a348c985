import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import Icon from '@components/Icons/Icon';
import {MAX_SCHEDULE_COUNT} from './scheduleSchema';
import ScheduleSettingsRow from './ScheduleSettingsRow';
import ScheduleSheet from './ScheduleSheet';

/**
 * Lists `schedules`, primary first, and edits one at a time in a sheet.
 * @param props.onSave takes the settings, the edited schedule (undefined for a new one) and the changed settings
 * @param props.canRemove takes a schedule and returns whether `onRemove` may receive it
 * @param [props.onOpen] called when the sheet opens
 */
const ScheduleEditor = ({
  schedules,
  canRemove,
  onSave,
  onRemove,
  onOpen,
  style,
}) => {
  const {t} = useTranslation();
  // The sheet's props are fixed when it opens, because a pull can reorder `schedules`.
  const [selection, setSelection] = useState(null);

  const openSheet = schedule => {
    onOpen?.();
    setSelection({
      schedule,
      isPrimary: schedule === schedules[0],
      isRemovable: Boolean(schedule) && canRemove(schedule),
      otherSchedules: schedules.filter(other => other !== schedule),
    });
  };

  return (
    <>
      <SectionCard style={style}>
        {schedules.map((schedule, index) => (
          <ScheduleSettingsRow
            key={schedule.id ?? index}
            schedule={schedule}
            schedules={schedules}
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
          onSave={(settings, changes) =>
            onSave(settings, selection.schedule, changes)
          }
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
