import {StyleSheet, View} from 'react-native';
import Touchable from '@components/Buttons/Touchable';
import Icon from '@components/Icons/Icon';
import AppText from '@components/Text/AppText';
import {useFontScale} from '@components/Text/useFontScale';
import {GAP, TOUCH_TARGET} from '@constants/sizing';

const MIN_TEXT_WIDTH = 140;

/**
 * A row of a `SectionCard` or sheet. A pressable row without `badge` or `trailing` ends with a chevron.
 * @param [props.note] a third line
 * @param [props.badge] sits beside the text, or under it where the text would be too narrow
 * @param [props.trailing] a control that always stays at the end of the row
 */
const ListRow = ({
  leading,
  title,
  titleColor,
  subtitle,
  subtitleColor,
  note,
  noteColor,
  badge,
  trailing,
  onPress,
  ...accessibilityProps
}) => {
  const minTextWidth = MIN_TEXT_WIDTH * useFontScale();
  const hasChevron = onPress && !badge && trailing === undefined;
  // A pressable row with a badge may truncate `subtitle`, because it opens the full record.
  const isSummary = onPress && badge;

  const content = (
    <>
      {leading}
      <View style={styles.body}>
        <View style={[styles.texts, badge && {flexBasis: minTextWidth}]}>
          <AppText variant="label" color={titleColor}>
            {title}
          </AppText>
          {Boolean(subtitle) && (
            <AppText
              variant="secondary"
              color={subtitleColor}
              numberOfLines={isSummary ? 2 : undefined}>
              {subtitle}
            </AppText>
          )}
          {Boolean(note) && (
            <AppText variant="secondary" color={noteColor}>
              {note}
            </AppText>
          )}
        </View>
        {badge}
      </View>
      {hasChevron ? (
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
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 8,
    rowGap: 4,
  },
  texts: {flexGrow: 1, flexBasis: 0, maxWidth: '100%'},
});
