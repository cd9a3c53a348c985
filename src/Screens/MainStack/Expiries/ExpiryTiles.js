import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {EXPIRED_DAY_COUNT} from '@domain/expiryWindows';
import {formatCount} from '@utils/numbers';

const MIN_TILE_WIDTH = 64;
const COLORS_BY_WINDOW = {[EXPIRED_DAY_COUNT]: 'danger', 30: 'warning'};

/** "In 60 days" includes what is due in 30, but not what has expired. */
const accumulateCounts = windows =>
  windows.map(({maxDayCount, count}, index) => ({
    maxDayCount,
    count: windows
      .slice(1, index)
      .reduce((total, earlier) => total + earlier.count, count),
  }));

/** @param {{maxDayCount: number, count: number}[]} props.windows */
const ExpiryTiles = ({windows}) => {
  const {t} = useTranslation();
  const flexBasis = MIN_TILE_WIDTH * useFontScale();
  return (
    <View style={styles.row}>
      {accumulateCounts(windows).map(({maxDayCount, count}) => (
        <Card key={maxDayCount} accessible style={[styles.tile, {flexBasis}]}>
          <AppText
            variant="title"
            color={count > 0 ? COLORS_BY_WINDOW[maxDayCount] : undefined}>
            {formatCount(count)}
          </AppText>
          <AppText variant="secondary" align="center">
            {maxDayCount === EXPIRED_DAY_COUNT
              ? t('expiries.expired')
              : t('expiries.within', {count: maxDayCount})}
          </AppText>
        </Card>
      ))}
    </View>
  );
};

export default ExpiryTiles;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 0,
    paddingHorizontal: 2,
    paddingVertical: 12,
  },
});
