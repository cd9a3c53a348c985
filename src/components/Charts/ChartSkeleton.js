import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useStyles} from '@providers/ThemeProvider';
import {CHART_HEIGHT} from './axes';

const ChartSkeleton = () => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View
      role="progressbar"
      aria-label={t('common.loading')}
      style={styles.block}
    />
  );
};

export default ChartSkeleton;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    block: {
      height: CHART_HEIGHT,
      borderRadius: 10,
      backgroundColor: colors.placeholder,
    },
  });
