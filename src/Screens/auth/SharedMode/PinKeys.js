import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {GAP, TOUCH_TARGET} from '@constants/sizing';
import {FONT_FAMILIES} from '@constants/typography';

const DIGIT_ROWS = ['123', '456', '789'];
const MAX_KEY_HEIGHT = 76;

/** The keys grow from the smallest touch target to fill the space that they are given. */
const PinKeys = ({onDigit, onDelete}) => {
  const {t} = useTranslation();

  const renderDigit = digit => (
    <Card key={digit} style={styles.key} onPress={() => onDigit(digit)}>
      <AppText variant="display" allowFontScaling={false} style={styles.digit}>
        {digit}
      </AppText>
    </Card>
  );

  return (
    <View style={styles.pad}>
      {DIGIT_ROWS.map(digits => (
        <View key={digits} style={styles.row}>
          {[...digits].map(renderDigit)}
        </View>
      ))}
      <View style={styles.row}>
        <Card style={[styles.key, styles.spacer]} />
        {renderDigit('0')}
        <Card
          aria-label={t('pin.delete')}
          style={styles.key}
          onPress={onDelete}>
          <Icon name="backspace-outline" size={28} />
        </Card>
      </View>
    </View>
  );
};

export default PinKeys;

const styles = StyleSheet.create({
  pad: {flexGrow: 1, gap: GAP, maxHeight: 4 * MAX_KEY_HEIGHT + 3 * GAP},
  row: {flexGrow: 1, flexDirection: 'row', gap: GAP, height: TOUCH_TARGET},
  key: {flex: 1, alignItems: 'center', justifyContent: 'center', padding: 0},
  spacer: {opacity: 0},
  digit: {fontFamily: FONT_FAMILIES.label},
});
