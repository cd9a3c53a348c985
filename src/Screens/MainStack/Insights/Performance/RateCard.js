import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import ListRow from '@components/Cards/ListRow';
import SectionCard from '@components/Cards/SectionCard';
import FractionBar from '@components/Charts/FractionBar';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {formatCount} from '@utils/numbers';
import {joinDetails} from '@utils/text';
import {formatRate} from '../formatMetrics';
import {listRateDetails} from './rates';

/** `rate` is an entry of `RATES`, and `onSelectCount` receives one of its `counts`. */
const RateCard = ({rate, metrics, onSelectCount}) => {
  const {t} = useTranslation();
  const value = metrics[rate.name];

  const renderCount = count => {
    const title = t(`performance.counts.${count.name}`);
    const countText = formatCount(count.getValue(metrics));
    return (
      <ListRow
        key={count.name}
        title={title}
        aria-label={`${title}: ${countText}`}
        trailing={
          <>
            <AppText variant="cardTitle">{countText}</AppText>
            <Icon name="chevron-right" size={22} color="secondaryText" />
          </>
        }
        onPress={() => onSelectCount(count)}
      />
    );
  };

  return (
    <SectionCard style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="section" role="heading">
          {t(`performance.rates.${rate.name}.title`)}
        </AppText>
        <View style={styles.figure}>
          <AppText
            variant="display"
            color={value === null ? 'secondaryText' : 'text'}>
            {formatRate(value)}
          </AppText>
          <AppText variant="secondary">
            {joinDetails(...listRateDetails(rate, metrics))}
          </AppText>
        </View>
        <FractionBar fraction={value ?? 0} />
        <AppText variant="secondary">
          {t(`performance.rates.${rate.name}.meaning`)}
        </AppText>
      </View>
      {rate.counts.map(renderCount)}
    </SectionCard>
  );
};

export default RateCard;

const styles = StyleSheet.create({
  card: {flexGrow: 1, flexShrink: 1, flexBasis: 290},
  summary: {gap: 6, paddingVertical: GAP},
  figure: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: GAP,
  },
});
