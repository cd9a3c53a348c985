import moment from 'moment';
import {useWindowDimensions, View} from 'react-native';
import {Calendar} from 'react-native-big-calendar';
import AppText from '@components/Text/AppText';
import {useTheme} from '@providers/ThemeProvider';
import {getCalendarDate} from '@utils/periods';
import WeekBlock from './WeekBlock';
import {HOURS_PER_DAY} from './weekBlocks';

/** The calendar fixes this width. */
export const HOUR_COLUMN_WIDTH = 50;
const MIN_HOUR_HEIGHT = 22;
// The screen's header, the toolbar, the day strip and the hint.
const SURROUNDING_HEIGHT = 360;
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
  const availableHeight = useWindowDimensions().height - SURROUNDING_HEIGHT;
  const hourHeight = Math.max(
    MIN_HOUR_HEIGHT,
    Math.floor(availableHeight / HOURS_PER_DAY),
  );
  const height = HOURS_PER_DAY * hourHeight;
  const maxPersonCount = Math.max(
    ...blocks.map(block => block.personCount ?? 1),
  );

  return (
    <View style={{height}}>
      <Calendar
        // The calendar never re-renders its hour labels, so a new `hourHeight` must remount it.
        key={`${days[0]}:${hourHeight}`}
        mode="week"
        date={moment(days[0]).hour(12).toDate()}
        weekStartsOn={MONDAY}
        events={blocks.map(buildEvent)}
        height={height}
        hourRowHeight={hourHeight}
        bodyContainerStyle={{height}}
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
            hourHeight={hourHeight}
            isTinted={block.personCount <= maxPersonCount / 2}
          />
        )}
      />
    </View>
  );
};

export default WeekGrid;
