import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import FloatingButton from '@components/Buttons/FloatingButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import FilterBar from '@components/Lists/FilterBar';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import NoResults from '@components/States/NoResults';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {listAllocatedAssets} from '@sync/queries/bookings';
import {getLocalMoment} from '@utils/dates';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useTimeDependentList} from '@utils/Hooks/useLists';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {buildRecordOptions} from '@utils/text';
import {LOAN_ROUTES} from '../routeNames';
import TimelineListItem from './TimelineListItem';
import WeekStepper from './WeekStepper';

const DAY_COUNT = 7;

/** `days` holds the start of each day. Week 0 begins today. */
const buildWeek = (weekIndex, {nowMs, timeZone}) => {
  const getDayStart = dayIndex =>
    getLocalMoment(nowMs, timeZone)
      .add(weekIndex * DAY_COUNT + dayIndex, 'days')
      .startOf('day');
  return {
    days: Array.from({length: DAY_COUNT}, (_, index) => getDayStart(index)),
    startMs: getDayStart(0).valueOf(),
    endMs: getDayStart(DAY_COUNT).valueOf(),
    nowMs,
  };
};

const LoanTimeline = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isSupervisor = useHasRole('supervisor');
  const sites = useLookup('site').list;
  const [weekIndex, setWeekIndex] = useState(0);
  const [filters, setFilters] = useState({});
  const timeZone = useSiteTimeZone(filters.siteId);
  const week = buildWeek(weekIndex, {nowMs: useCurrentMinute(), timeZone});
  const list = useTimeDependentList(listAllocatedAssets, {
    ...filters,
    startMs: week.startMs,
    endMs: week.endMs,
  });
  const siteGroup = {
    key: 'siteId',
    label: t('timeline.site'),
    options: buildRecordOptions(sites),
  };

  return (
    <ScreenLayout
      header={<ScreenHeader title={t('routes.LoanTimeline')} />}
      floatingButton={
        <FloatingButton
          icon="plus"
          label={t(isSupervisor ? 'booking.action' : 'loans.request')}
          onPress={() => navigation.navigate(LOAN_ROUTES.REQUEST_EQUIPMENT)}
        />
      }>
      <PagedList
        list={list}
        hasFloatingButton
        header={
          <View>
            <WeekStepper
              days={week.days}
              timeZone={timeZone}
              weekIndex={weekIndex}
              onChange={setWeekIndex}
            />
            <FilterBar
              filters={filters}
              onChange={setFilters}
              groups={[siteGroup]}
              searchLabel={t('timeline.search')}
            />
          </View>
        }
        emptyState={
          Object.values(filters).some(Boolean) ? (
            <NoResults onClear={() => setFilters({})} />
          ) : (
            <EmptyState
              icon="calendar-blank-outline"
              title={t('timeline.empty')}
              message={t('timeline.emptyHint')}
            />
          )
        }
        renderItem={asset => <TimelineListItem asset={asset} week={week} />}
      />
    </ScreenLayout>
  );
};

export default LoanTimeline;
