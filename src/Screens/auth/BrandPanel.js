import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import IconCircle from '@components/Icons/IconCircle';
import AppText from '@components/Text/AppText';
import {useStyles} from '@providers/ThemeProvider';

const FEATURE_ICONS = {
  check: {icon: 'clipboard-check-outline', fill: 'success'},
  sign: {icon: 'draw', fill: 'primary'},
  prove: {icon: 'file-chart-outline', fill: 'purple'},
};

/** Fills the side of the sign-in screens on a tablet in landscape. */
const BrandPanel = () => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.panel}>
      {Object.entries(FEATURE_ICONS).map(([name, iconProps]) => (
        <View key={name} style={styles.feature}>
          <IconCircle {...iconProps} size={64} />
          <View style={styles.texts}>
            <AppText variant="display" maxFontSizeMultiplier={1.3}>
              {t(`brand.${name}.title`)}
            </AppText>
            <AppText color="secondaryText" maxFontSizeMultiplier={1.3}>
              {t(`brand.${name}.text`)}
            </AppText>
          </View>
        </View>
      ))}
    </View>
  );
};

export default BrandPanel;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    panel: {
      justifyContent: 'center',
      gap: 40,
      width: '44%',
      paddingHorizontal: 56,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    feature: {flexDirection: 'row', alignItems: 'center', gap: 20},
    texts: {flex: 1},
  });
