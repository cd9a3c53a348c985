import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {FONT_FAMILIES} from '@constants/typography';
import {RAIL_WIDTH} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';
import {useIsTablet} from '@utils/Hooks/useIsTablet';

/** A bottom bar on a phone and a rail on a tablet. */
const TabBar = ({state, descriptors, navigation, insets}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const isRail = useIsTablet();
  const barStyle = isRail
    ? [styles.rail, {paddingTop: insets.top + 8, paddingBottom: insets.bottom}]
    : [styles.bar, {paddingBottom: insets.bottom}];

  return (
    <View role="tablist" style={barStyle}>
      {state.routes.map(({key, name, params}, index) => {
        const isSelected = index === state.index;
        const color = isSelected ? 'link' : 'secondaryText';
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isSelected}
            style={[styles.tab, isRail ? styles.railTab : styles.barTab]}
            onPress={() => navigation.navigate(name, params)}>
            <Icon name={descriptors[key].options.iconName} color={color} />
            <AppText
              variant="badge"
              color={color}
              maxFontSizeMultiplier={1.3}
              style={isSelected && styles.selectedLabel}>
              {t(`routes.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
};

export default TabBar;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    bar: {
      flexDirection: 'row',
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    rail: {
      width: RAIL_WIDTH,
      borderRightWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    tab: {alignItems: 'center', justifyContent: 'center', gap: 2},
    barTab: {flex: 1, minHeight: 58},
    // On a phone in landscape the rail is shorter than five tabs of this height.
    railTab: {flexBasis: 72, flexShrink: 1},
    selectedLabel: {fontFamily: FONT_FAMILIES.heading},
  });
