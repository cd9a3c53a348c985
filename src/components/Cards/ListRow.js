import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {GAP, TOUCH_TARGET} from '@constants/sizing';

/** A row of a `SectionCard` or sheet. A pressable row without `trailing` ends with a chevron. */
const ListRow = ({
  leading,
  title,
  titleColor,
  subtitle,
  trailing,
  onPress,
  ...accessibilityProps
}) => {
  const content = (
    <>
      {leading}
      <View style={styles.texts}>
        <AppText variant="label" color={titleColor}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" numberOfLines={onPress ? 2 : undefined}>
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-right" size={22} color="secondaryText" />
      ) : (
        trailing
      )}
    </>
  );
  return onPress ? (
    <Touchable style={styles.row} onPress={onPress} {...accessibilityProps}>
      {content}
    </Touchable>
  ) : (
    <View style={styles.row}>{content}</View>
  );
};

export default ListRow;

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: GAP,
    minHeight: TOUCH_TARGET,
    paddingVertical: 10,
  },
  texts: {flex: 1},
});
