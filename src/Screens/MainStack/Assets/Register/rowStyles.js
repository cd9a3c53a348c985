import {StyleSheet} from 'react-native';
import {CARD_PADDING, CARD_RADIUS, TOUCH_TARGET} from '@constants/sizing';

/** The rows of the list, and the header and rows of the table, together draw one card. */
export const buildRowStyles = ({colors}) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      borderWidth: 1,
      borderTopWidth: 0,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    firstRow: {
      borderTopWidth: 1,
      borderTopLeftRadius: CARD_RADIUS,
      borderTopRightRadius: CARD_RADIUS,
    },
    lastRow: {
      borderBottomLeftRadius: CARD_RADIUS,
      borderBottomRightRadius: CARD_RADIUS,
    },
    highlightedRow: {backgroundColor: colors.tint},
    checkbox: {
      alignItems: 'center',
      justifyContent: 'center',
      width: TOUCH_TARGET,
    },
    cells: {flex: 1, flexDirection: 'row', minHeight: TOUCH_TARGET},
    cellsWithoutCheckbox: {paddingLeft: CARD_PADDING},
    cell: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: 6,
      paddingRight: 10,
      paddingVertical: 3,
    },
    cellText: {flexShrink: 1},
  });
