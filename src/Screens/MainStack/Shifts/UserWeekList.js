import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import PagedList from '@components/Lists/PagedList';
import {GAP, GUTTER} from '@constants/sizing';
import {useLookup} from '@providers/LookupProvider';
import {useStyles} from '@providers/ThemeProvider';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import DayStrip from './DayStrip';
import NoShifts from './NoShifts';
import UserWeekRow, {WEEK_ROW_PADDING} from './UserWeekRow';
import {buildUserRows} from './userRows';

// The day strip is the first item, so that it stays in view while the list's header scrolls away.
const DAY_STRIP_ITEM = {id: 'dayStrip'};
const STICKY_INDICES = [1];

/** The week with one row for each user who has a shift in it. */
const UserWeekList = ({rota, toolbar, onSelectDay, onSelectUser}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const isTablet = useIsTablet();
  const usersById = useLookup('user').byId;
  const {list, days} = rota;
  const rows = list.items && buildUserRows(list.items, days, usersById);
  const hasRows = rows?.length > 0;
  const isFullWidth = hasRows && !isTablet;

  return (
    <PagedList
      isWide
      list={{...list, items: hasRows ? [DAY_STRIP_ITEM, ...rows] : rows}}
      header={
        <View
          style={[hasRows && styles.header, isFullWidth && styles.insetHeader]}>
          {toolbar}
        </View>
      }
      contentStyle={[
        hasRows && styles.content,
        isFullWidth && styles.fullWidthContent,
      ]}
      stickyHeaderIndices={hasRows ? STICKY_INDICES : undefined}
      emptyState={<NoShifts rota={rota} title={t('shifts.emptyWeek')} />}
      renderItem={row =>
        row === DAY_STRIP_ITEM ? (
          <DayStrip
            rota={rota}
            style={styles.strip}
            onSelectDay={onSelectDay}
          />
        ) : (
          <UserWeekRow
            row={row}
            days={days}
            onPress={() => onSelectUser(row.id)}
          />
        )
      }
    />
  );
};

export default UserWeekList;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    content: {gap: 0},
    // Seven days of 48 dp need the whole width of a phone.
    fullWidthContent: {paddingHorizontal: 0},
    header: {paddingBottom: GAP},
    insetHeader: {paddingHorizontal: GUTTER},
    strip: {
      paddingHorizontal: WEEK_ROW_PADDING,
      borderTopWidth: 1,
      borderBottomWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
  });
