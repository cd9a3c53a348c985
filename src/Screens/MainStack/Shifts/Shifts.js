import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import ChoiceChips from '@components/Lists/ChoiceChips';
import UnderlineTabs from '@components/Tabs/UnderlineTabs';
import {useHasRole} from '@providers/AccountContext';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {getCalendarDate} from '@utils/periods';
import DayList from './DayList';
import ShiftActions from './ShiftActions';
import ShiftToolbar from './ShiftToolbar';
import UserWeekList from './UserWeekList';
import {useWeekShifts} from './useWeekShifts';
import {buildShiftBlocks} from './weekBlocks';
import {listWeekDays} from './weeks';
import WeekView from './WeekView';

const VIEWS = ['week', 'day'];
const WEEK_LAYOUTS = ['users', 'coverage'];

const Shifts = ({initialFilters = {}}) => {
  const {t} = useTranslation();
  const isTablet = useIsTablet();
  const isAdmin = useHasRole('admin');
  const isSupervisor = useHasRole('supervisor');
  const [filters, setFilters] = useState(initialFilters);
  const timeZone = useSiteTimeZone(filters.siteId);
  const today = getCalendarDate(useCurrentMinute(), timeZone);
  const [selectedDay, setSelectedDay] = useState(today);
  const [view, setView] = useState('week');
  const [weekLayout, setWeekLayout] = useState('users');
  const days = listWeekDays(selectedDay);
  const list = useWeekShifts(days, filters);
  const rota = {list, days, today, selectedDay, filters};
  const isWeekEmpty =
    list.items && buildShiftBlocks(list.items, days).length === 0;
  // Beside the week, the day would only repeat its error or empty state.
  const showsDay = isTablet ? !list.error && !isWeekEmpty : view === 'day';

  const showDay = day => {
    setSelectedDay(day);
    setView('day');
  };
  const toolbar = (
    <ShiftToolbar
      rota={rota}
      onSelectDay={setSelectedDay}
      onChangeFilters={setFilters}
    />
  );
  const showsSeveralUsers = isSupervisor && !filters.userId;
  const weekToolbar = (
    <View style={styles.weekToolbar}>
      {toolbar}
      {showsSeveralUsers && !isWeekEmpty && (
        <ChoiceChips
          label={t('shifts.weekLayout')}
          options={WEEK_LAYOUTS.map(value => ({
            value,
            label: t(`shifts.weekLayouts.${value}`),
          }))}
          value={weekLayout}
          onChange={setWeekLayout}
        />
      )}
    </View>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t(isSupervisor ? 'routes.Shifts' : 'shifts.ownTitle')}
          actions={isAdmin && <ShiftActions rota={rota} />}>
          {!isTablet && (
            <UnderlineTabs
              tabs={VIEWS.map(value => ({
                value,
                label: t(`shifts.views.${value}`),
              }))}
              value={view}
              onChange={setView}
            />
          )}
        </ScreenHeader>
      }>
      <View style={styles.panes}>
        {(isTablet || view === 'week') && (
          <View style={styles.weekPane}>
            {showsSeveralUsers && weekLayout === 'users' ? (
              <UserWeekList
                rota={rota}
                toolbar={weekToolbar}
                onSelectDay={showDay}
                onSelectUser={userId => setFilters({...filters, userId})}
              />
            ) : (
              <WeekView
                rota={rota}
                toolbar={weekToolbar}
                onSelectDay={showDay}
              />
            )}
          </View>
        )}
        {showsDay && (
          <View style={styles.dayPane}>
            <DayList
              rota={rota}
              toolbar={!isTablet && toolbar}
              onSelectDay={setSelectedDay}
            />
          </View>
        )}
      </View>
    </ScreenLayout>
  );
};

export default Shifts;

const styles = StyleSheet.create({
  panes: {flex: 1, flexDirection: 'row'},
  weekPane: {flex: 3},
  weekToolbar: {gap: 6},
  dayPane: {flex: 2},
});
