import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Card from '@components/Cards/Card';
import {GAP} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';

const Skeleton = ({rowCount = 4}) => {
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
    longLine: {width: '75%'},
  });
