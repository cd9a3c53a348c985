import moment from 'moment';
import {StyleSheet, View} from 'react-native';
import {Calendar} from 'react-native-big-calendar';
import AppText from '@components/Text/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {getCalendarDate} from '@utils/periods';
import WeekBlock from './WeekBlock';

/** The calendar fixes this width. */
export const HOUR_COLUMN_WIDTH = 50;
const HOUR_HEIGHT = 22;
const GRID_HEIGHT = 24 * HOUR_HEIGHT;
const MONDAY = 1;
const UNFOCUSABLE = {accessible: false, focusable: false};

const EmptyHeader = () => null;

const HourLabel = ({hour}) =>
  hour % 2 === 0 && (
    <AppText
      aria-hidden
      variant="badge"
      color="secondaryText"
      align="center"
      allowFontScaling={false}>
      {`${String(hour).padStart(2, '0')}:00`}
    </AppText>
  );

// The calendar works in the device's zone and sizes an event by elapsed time, which is wrong on the night
// of a clock change. An event therefore gives only the day, and its block is positioned by wall-clock hour.
const buildEvent = block => {
  const midday = moment(block.day).hour(12).toDate();
  return {title: block.day, start: midday, end: midday, block};
};

const WeekGrid = ({days, blocks, onSelectDay}) => {
  const {colors} = useTheme();
  const maxPersonCount = Math.max(
    ...blocks.map(block => block.personCount ?? 1),
  );

  return (
    <View style={styles.grid}>
      <Calendar
        key={days[0]}
        mode="week"
        date={moment(days[0]).hour(12).toDate()}
        weekStartsOn={MONDAY}
        events={blocks.map(buildEvent)}
        height={GRID_HEIGHT}
        hourRowHeight={HOUR_HEIGHT}
        bodyContainerStyle={styles.grid}
        theme={{palette: {gray: {200: colors.border}}}}
        hideNowIndicator
        swipeEnabled={false}
        verticalScrollEnabled={false}
        isEventOrderingEnabled={false}
        calendarCellAccessibilityProps={UNFOCUSABLE}
        hourComponent={HourLabel}
        renderHeader={EmptyHeader}
        onPressCell={date => onSelectDay(getCalendarDate(date))}
        renderEvent={({block}) => (
          <WeekBlock
            block={block}
            hourHeight={HOUR_HEIGHT}
            isTinted={block.personCount <= maxPersonCount / 2}
          />
        )}
      />
    </View>
  );
};

export default WeekGrid;

const styles = StyleSheet.create({grid: {height: GRID_HEIGHT}});
