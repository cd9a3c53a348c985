import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconButton from '@components/Buttons/IconButton';
import AppText from '@components/Text/AppText';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';
import {formatDate} from '@utils/dates';

/** There is no week before index 0, because the device holds no past loan. */
const WeekStepper = ({days, timeZone, weekIndex, onChange}) => {
  const {t} = useTranslation();
  return (
    <View style={styles.row}>
      <AppText
        variant="section"
        role="heading"
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={styles.title}>
        {t('booking.period', {
          start: formatDate(days[0], timeZone),
          end: formatDate(days.at(-1), timeZone),
        })}
      </AppText>
      {weekIndex > 0 && (
        <IconButton
          icon="chevron-left"
          color="link"
          label={t('timeline.previous')}
          onPress={() => onChange(weekIndex - 1)}
        />
      )}
      <IconButton
        icon="chevron-right"
        color="link"
        label={t('timeline.next')}
        onPress={() => onChange(weekIndex + 1)}
      />
    </View>
  );
};

export default WeekStepper;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginTop: -8},
  title: {flex: 1, marginRight: 8},
});
