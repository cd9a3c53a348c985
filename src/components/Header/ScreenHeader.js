import {useNavigation} from '@react-navigation/native';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '@components/Buttons/IconButton';
import {DetailPaneContext} from '@components/Layout/DetailPaneContext';
import ProgressBar from '@components/States/ProgressBar';
import AppText from '@components/Text/AppText';
import {GUTTER} from '@constants/sizing';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';
import {useStyles} from '@providers/ThemeProvider';

const LEADING_ICONS = {
  back: 'chevron-left',
  close: 'close',
  closePane: 'close',
};

/**
 * @param {'back' | 'close' | 'none'} props.leading
 * @param {number} [props.progress] from 0 to 1, for a multi-step flow
 * @param props.actions controls at the end of the title row
 * @param props.children content under the title row, such as tabs
 */
const ScreenHeader = ({
  title,
  overline,
  subtitle,
  leading: requestedLeading = 'back',
  onLeadingPress,
  progress,
  actions,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const {isBesideList, isClosable, closePane} = useContext(DetailPaneContext);
  const paneLeading = isClosable ? 'closePane' : 'none';
  const leading = isBesideList ? paneLeading : requestedLeading;
  // Tabs and the progress bar draw their own line.
  const hasDivider = !children && progress === undefined;

  return (
    <View
      style={[
        styles.header,
        hasDivider && styles.divider,
        {paddingTop: insets.top},
      ]}>
      <View
        style={[styles.row, leading === 'none' && styles.rowWithoutLeading]}>
        {leading !== 'none' && (
          <IconButton
            icon={LEADING_ICONS[leading]}
            size={28}
            label={t(`common.${leading}`)}
            onPress={onLeadingPress ?? closePane ?? navigation.goBack}
          />
        )}
        <View style={styles.titles}>
          {Boolean(overline) && (
            <AppText
              variant="secondary"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
              {overline}
            </AppText>
          )}
          <AppText
            variant="title"
            role="heading"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            numberOfLines={2}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="secondary"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              numberOfLines={2}>
              {subtitle}
            </AppText>
          )}
        </View>
        {actions}
      </View>
      {children}
      {progress !== undefined && (
        <ProgressBar fraction={progress} label={subtitle ?? title} />
      )}
    </View>
  );
};

export default ScreenHeader;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    header: {backgroundColor: colors.card},
    divider: {borderBottomWidth: 1, borderColor: colors.border},
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: 60,
      paddingLeft: 4,
      paddingRight: 8,
      paddingVertical: 6,
    },
    rowWithoutLeading: {paddingLeft: GUTTER},
    titles: {flex: 1, paddingVertical: 2},
  });
