import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import Icon from '@components/Icons/Icon';
import {useLookup} from '@providers/LookupProvider';
import {describeInterval, findMeterUnit} from '@utils/describeSchedule';
import {joinDetails} from '@utils/text';

const ICONS_BY_UNIT = {
  shift: 'account-clock-outline',
  day: 'calendar-week',
  month: 'calendar-month-outline',
  meter: 'gauge',
};

/** `schedule` is one of `schedules`, whose templates give the meter's unit. */
const ScheduleSettingsRow = ({schedule, schedules, onPress}) => {
  const {t} = useTranslation();
  const templatesById = useLookup('template').byId;
  const team = useLookup('team').byId[schedule.teamId];
  return (
    <ListRow
      leading={
        <Icon name={ICONS_BY_UNIT[schedule.intervalUnit]} color="link" />
      }
      title={templatesById[schedule.templateId]?.name}
      subtitle={joinDetails(
        describeInterval(schedule, findMeterUnit(schedules, templatesById)),
        schedule.isUseBased ? t('schedules.useBased') : team?.name,
      )}
      onPress={onPress}
    />
  );
};

export default ScheduleSettingsRow;
