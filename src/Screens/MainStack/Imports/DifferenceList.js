import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';

/** The cells of one row that differ from the stored record. */
const DifferenceList = ({differences}) => {
  const {t} = useTranslation();
  const quoteValue = value => (value ? `“${value}”` : t('imports.blankValue'));

  return (
    <View style={styles.list}>
      {differences.map(
        ({column, oldValue, newValue, unappliedReason}, index) => (
          <View key={index} style={styles.difference}>
            <Icon
              name={unappliedReason ? 'alert-outline' : 'pencil-outline'}
              size={18}
              color={unappliedReason ? 'text' : 'link'}
            />
            <AppText variant="secondary" color="text" style={styles.text}>
              {t(
                unappliedReason
                  ? 'imports.unappliedValue'
                  : 'imports.appliedValue',
                {
                  column,
                  oldValue: quoteValue(oldValue),
                  newValue: quoteValue(newValue),
                  reason:
                    unappliedReason &&
                    t(`imports.unappliedReasons.${unappliedReason}`),
                },
              )}
            </AppText>
          </View>
        ),
      )}
    </View>
  );
};

export default DifferenceList;

const styles = StyleSheet.create({
  list: {gap: 6, paddingBottom: GAP},
  difference: {flexDirection: 'row', gap: 8},
  text: {flex: 1},
});
