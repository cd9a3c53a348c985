import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import Avatar from '@components/Icons/Avatar';
import Icon from '@components/Icons/Icon';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {formatRate} from '../formatMetrics';
import {listRateDetails, RATES} from './rates';

const PerformanceListItem = ({subject, onSelect, isSelected}) => {
  const {t} = useTranslation();
  const {id, name, userId, metrics} = subject;
  return (
    <Card
      isSelected={isSelected}
      style={styles.card}
      onPress={() => onSelect(id)}>
      <View style={styles.heading}>
        {userId ? (
          <Avatar name={name} />
        ) : (
          <IconCircle icon="account-group-outline" fill="teal" size={38} />
        )}
        <AppText variant="cardTitle" numberOfLines={2} style={styles.name}>
          {name}
        </AppText>
        <Icon name="chevron-right" size={22} color="secondaryText" />
      </View>
      <View style={styles.rates}>
        {RATES.map(rate => (
          <View key={rate.name} style={styles.rate}>
            <AppText variant="secondary">
              {t(`performance.rates.${rate.name}.title`)}
            </AppText>
            <AppText
              variant={metrics[rate.name] === null ? 'label' : 'section'}
              color={metrics[rate.name] === null ? 'secondaryText' : 'text'}>
              {formatRate(metrics[rate.name])}
            </AppText>
            {listRateDetails(rate, metrics).map(text => (
              <AppText key={text} variant="secondary">
                {text}
              </AppText>
            ))}
          </View>
        ))}
      </View>
    </Card>
  );
};

export default memo(PerformanceListItem);

const styles = StyleSheet.create({
  card: {gap: 8, padding: 12},
  heading: {flexDirection: 'row', alignItems: 'center', gap: GAP},
  name: {flex: 1},
  rates: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: 4,
    rowGap: GAP,
  },
  rate: {minWidth: '29%'},
});
