import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {TOUCH_TARGET} from '@constants/sizing';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';
import {useStyles} from '@providers/ThemeProvider';
import {formatCount} from '@utils/numbers';

const TAB_PADDING = 4;

const UnderlineTab = ({
  label,
  count,
  isSelected,
  isCompact,
  ...touchableProps
}) => {
  const styles = useStyles(buildStyles);
  const paddingHorizontal = TAB_PADDING * useFontScale();
  const color = isSelected ? 'link' : 'secondaryText';
  return (
    <Touchable
      role="tab"
      aria-label={count ? `${label} (${count})` : label}
      aria-selected={isSelected}
      style={[
        styles.tab,
        {paddingHorizontal},
        isSelected && styles.selectedTab,
      ]}
      {...touchableProps}>
      <AppText
        variant={isSelected ? 'link' : 'label'}
        color={color}
        maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
        style={isCompact && styles.compactLabel}>
        {label}
      </AppText>
      {count > 0 && (
        <View style={[styles.count, isSelected && styles.selectedCount]}>
          <AppText
            variant="badge"
            color={color}
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            style={styles.countText}>
            {formatCount(count)}
          </AppText>
        </View>
      )}
    </Touchable>
  );
};

export default UnderlineTab;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    tab: {
      flexGrow: 1,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: 3,
      minWidth: TOUCH_TARGET,
      minHeight: TOUCH_TARGET,
      borderBottomWidth: 2,
      borderColor: colors.border,
    },
    selectedTab: {borderColor: colors.link},
    compactLabel: {fontSize: 13},
    count: {
      minWidth: 18,
      paddingHorizontal: 4,
      borderRadius: 12,
      backgroundColor: colors.page,
    },
    selectedCount: {backgroundColor: colors.tint},
    countText: {fontSize: 11, lineHeight: 18},
  });
