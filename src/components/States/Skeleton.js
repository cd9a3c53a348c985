import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import SectionCard from '@components/Cards/SectionCard';
import {GAP} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';

/** Placeholders for `rowCount` list items, then for a card of `detailRowCount` labels and values. */
const Skeleton = ({rowCount = 4, detailRowCount = 0}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.list}>
      {Array.from({length: rowCount}, (_, index) => (
        <Card key={index} style={styles.card}>
          <View style={styles.picture} />
          <View style={styles.lines}>
            <View style={[styles.line, styles.longLine]} />
            <View style={styles.line} />
          </View>
        </Card>
      ))}
      {detailRowCount > 0 && (
        <SectionCard>
          {Array.from({length: detailRowCount}, (_, index) => (
            <View key={index} style={styles.detailRow}>
              <View style={[styles.line, styles.shortLine]} />
              <View style={styles.line} />
            </View>
          ))}
        </SectionCard>
      )}
    </View>
  );
};

export default Skeleton;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    list: {gap: GAP},
    card: {flexDirection: 'row', alignItems: 'center'},
    picture: {
      width: 64,
      height: 64,
      borderRadius: 10,
      backgroundColor: colors.placeholder,
    },
    lines: {flex: 1, gap: 10},
    line: {
      width: '45%',
      height: 12,
      borderRadius: 6,
      backgroundColor: colors.placeholder,
    },
    detailRow: {
      flexDirection: 'row',
      justifyContent: 'space-between',
      paddingVertical: 16,
    },
    shortLine: {width: '25%'},
    longLine: {width: '75%'},
  });
