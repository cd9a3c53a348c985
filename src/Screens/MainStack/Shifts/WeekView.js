import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import Card from '@components/Cards/Card';
import ScrollContent from '@components/Layout/ScrollContent';
import ErrorState from '@components/States/ErrorState';
import FirstSyncGate from '@components/States/FirstSyncGate';
import Skeleton from '@components/States/Skeleton';
import AppText from '@components/Text/AppText';
import {GUTTER} from '@constants/sizing';
import {useHasRole} from '@providers/AccountContext';
import {useIsTablet} from '@utils/Hooks/useIsTablet';
import DayStrip from './DayStrip';
import NoShifts from './NoShifts';
import {
  buildCoverageBlocks,
  buildShiftBlocks,
  COVERAGE_SLOT_HOURS,
} from './weekBlocks';
import WeekGrid, {HOUR_COLUMN_WIDTH} from './WeekGrid';

/** One person's shifts are drawn one by one. A whole rota is drawn as head counts, which fit at any size. */
const WeekView = ({rota, toolbar, onSelectDay}) => {
  const {t} = useTranslation();
  const isTablet = useIsTablet();
  const {list, days, filters} = rota;
  const showsCoverage = useHasRole('supervisor') && !filters.userId;

  const renderContent = () => {
    if (list.error) {
      return <ErrorState error={list.error} onRetry={list.refreshItems} />;
    }
    if (!list.items) {
      return <Skeleton />;
    }
    const buildBlocks = showsCoverage ? buildCoverageBlocks : buildShiftBlocks;
    const blocks = buildBlocks(list.items, days);
    if (blocks.length === 0) {
      return (
        <FirstSyncGate>
          <NoShifts rota={rota} title={t('shifts.emptyWeek')} />
        </FirstSyncGate>
      );
    }
    return (
      <>
        <Card style={[styles.card, !isTablet && styles.fullWidthCard]}>
          <DayStrip
            rota={rota}
            style={styles.strip}
            onSelectDay={onSelectDay}
          />
          <WeekGrid days={days} blocks={blocks} onSelectDay={onSelectDay} />
        </Card>
        {showsCoverage && (
          <AppText variant="secondary">
            {t('shifts.coverageHint', {hours: COVERAGE_SLOT_HOURS})}
          </AppText>
        )}
      </>
    );
  };

  return (
    <ScrollContent isWide onRefresh={list.refreshItems}>
      {toolbar}
      {renderContent()}
    </ScrollContent>
  );
};

export default WeekView;

const styles = StyleSheet.create({
  card: {gap: 0, padding: 0, overflow: 'hidden'},
  // Seven days of 48 dp need the whole width of a phone.
  fullWidthCard: {
    marginHorizontal: -GUTTER,
    borderLeftWidth: 0,
    borderRightWidth: 0,
    borderRadius: 0,
  },
  strip: {marginLeft: HOUR_COLUMN_WIDTH},
});
