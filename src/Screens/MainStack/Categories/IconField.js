import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import FieldFrame from '@components/Forms/FieldFrame';
import Icon from '@components/Icons/Icon';
import {CATEGORY_ICONS, GENERIC_CATEGORY_ICON} from '@constants/categoryIcons';
import {CONTROL_RADIUS, TOUCH_TARGET} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';

const IconField = ({value, onChange, ...frameProps}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const selectedIcon = value || GENERIC_CATEGORY_ICON;
  return (
    <FieldFrame {...frameProps}>
      <View role="radiogroup" aria-label={frameProps.label} style={styles.grid}>
        {CATEGORY_ICONS.map(icon => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={t(`categoryIcons.${icon}`)}
            aria-checked={icon === selectedIcon}
            style={styles.cell}
            onPress={() => onChange(icon)}>
            <View
              style={[
                styles.tile,
                icon === selectedIcon && styles.selectedTile,
              ]}>
              <Icon
                name={icon}
                size={26}
                color={icon === selectedIcon ? 'link' : 'secondaryText'}
              />
            </View>
          </Touchable>
        ))}
      </View>
    </FieldFrame>
  );
};

export default IconField;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    grid: {flexDirection: 'row', flexWrap: 'wrap', margin: -3},
    cell: {width: '16.66%', minWidth: TOUCH_TARGET, padding: 3},
    tile: {
      alignItems: 'center',
      justifyContent: 'center',
      height: TOUCH_TARGET,
      borderWidth: 1,
      borderRadius: CONTROL_RADIUS,
      borderColor: colors.border,
    },
    selectedTile: {
      borderWidth: 2,
      borderColor: colors.link,
      backgroundColor: colors.tint,
    },
  });
