import {StyleSheet} from 'react-native';
import {CONTROL_RADIUS, TOUCH_TARGET} from '@constants/sizing';
import {TEXT_VARIANTS} from '@constants/typography';

const {fontFamily, fontSize} = TEXT_VARIANTS.body.style;

/** The outline that text, search, select and date fields share. */
export const buildFieldStyles = ({colors}) =>
  StyleSheet.create({
    box: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: TOUCH_TARGET + 2,
      paddingLeft: 12,
      borderWidth: 1,
      borderRadius: CONTROL_RADIUS,
      borderColor: colors.fieldBorder,
      backgroundColor: colors.card,
    },
    searchBox: {gap: 8, borderColor: colors.border},
    focusedBox: {borderColor: colors.link},
    invalidBox: {borderColor: colors.danger},
    input: {
      flex: 1,
      minWidth: 0,
      minHeight: TOUCH_TARGET,
      paddingVertical: 12,
      paddingLeft: 0,
      paddingRight: 12,
      fontFamily,
      fontSize,
      color: colors.text,
    },
    multilineInput: {minHeight: 72, textAlignVertical: 'top'},
    value: {flex: 1, paddingVertical: 12},
    suffix: {paddingHorizontal: 12},
  });
