import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import FloatingButton from '@components/Buttons/FloatingButton';
import IconButton from '@components/Buttons/IconButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import FilterBar from '@components/Lists/FilterBar';
import PagedList from '@components/Lists/PagedList';
import EmptyState from '@components/States/EmptyState';
import NoResults from '@components/States/NoResults';
import {useHasRole} from '@providers/AccountContext';
import {useLookup} from '@providers/LookupProvider';
import {listAllocatedAssets} from '@sync/queries/bookings';
import {formatDate, getLocalMoment} from '@utils/dates';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useTimeDependentList} from '@utils/Hooks/useLists';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import {buildRecordOptions} from '@utils/text';
import {LOAN_ROUTES} from '../routeNames';
import TimelineListItem from './TimelineListItem';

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

  const weekButtons = (
    <>
      {weekIndex > 0 && (
        <IconButton
          icon="chevron-left"
          color="link"
          label={t('timeline.previous')}
          onPress={() => setWeekIndex(weekIndex - 1)}
        />
      )}
      <IconButton
        icon="chevron-right"
        color="link"
        label={t('timeline.next')}
        onPress={() => setWeekIndex(weekIndex + 1)}
      />
    </>
  );

  return (
    <ScreenLayout
      header={
        <ScreenHeader
          title={t('routes.LoanTimeline')}
          subtitle={t('booking.period', {
            start: formatDate(week.startMs, timeZone),
            end: formatDate(week.days.at(-1), timeZone),
          })}
          actions={weekButtons}
        />
      }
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
          <FilterBar
            filters={filters}
            onChange={setFilters}
            groups={[siteGroup]}
            searchLabel={t('timeline.search')}
          />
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
