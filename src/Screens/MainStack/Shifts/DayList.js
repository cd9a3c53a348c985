import moment from 'moment';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import PagedList from '@components/Lists/PagedList';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {useLookup} from '@providers/LookupProvider';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {sortNaturally} from '@utils/naturalOrder';
import {joinDetails} from '@utils/text';
import DayStrip from './DayStrip';
import NoShifts from './NoShifts';
import ShiftListItem from './ShiftListItem';
import {buildShiftBlocks} from './weekBlocks';

/** Everyone who works on the selected day, including a night shift that began the day before. */
const DayList = ({rota, toolbar, onSelectDay}) => {
  const {t} = useTranslation();
  const nowMs = useCurrentMinute();
  const usersById = useLookup('user').byId;
  const {list, selectedDay} = rota;
  const items =
    list.items &&
    sortNaturally(
      buildShiftBlocks(list.items, [selectedDay]).map(({shift}) => ({
        ...shift,
        userName: usersById[shift.userId]?.name ?? '',
      })),
      shift => shift.userName,
    ).sort((left, right) => Date.parse(left.start) - Date.parse(right.start));

  return (
    <PagedList
      list={{...list, items}}
      header={
        <View style={styles.header}>
          {toolbar}
          {toolbar && (
            <Card style={styles.strip}>
              <DayStrip rota={rota} onSelectDay={onSelectDay} />
            </Card>
          )}
          <AppText
            variant="cardTitle"
            role="heading"
            style={!toolbar && styles.paneHeading}>
            {joinDetails(
              moment(selectedDay).format('dddd D MMMM'),
              items?.length && t('shifts.count', {count: items.length}),
            )}
          </AppText>
        </View>
      }
      emptyState={<NoShifts rota={rota} title={t('shifts.emptyDay')} />}
      renderItem={shift => (
        <ShiftListItem shift={shift} day={selectedDay} nowMs={nowMs} />
      )}
    />
  );
};

export default DayList;

const styles = StyleSheet.create({
  header: {gap: GAP},
  strip: {padding: 0},
  // Aligns it with the week's heading in the pane beside it.
  paneHeading: {paddingTop: GAP},
});
