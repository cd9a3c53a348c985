import {createContext} from 'react';
import {StyleSheet, View} from 'react-native';
import {GAP, GUTTER, READABLE_WIDTH} from '@constants/sizing';
import {useStyles} from '@providers/ThemeProvider';
import {useIsDetailPane} from './DetailPaneContext';
import {useBottomInset} from './useBottomInset';
import {useToastClearance} from './useToastClearance';

export const ActionBarContext = createContext(false);

/** Buttons share the row and wrap when they do not fit. */
const ActionBar = ({children}) => {
  const styles = useStyles(buildStyles);
  const isDetailPane = useIsDetailPane();
  const bottomInset = useBottomInset();
  const handleLayout = useToastClearance();
  return (
    <View
      style={[styles.bar, {paddingBottom: Math.max(bottomInset, GAP)}]}
      onLayout={handleLayout}>
      <View style={[styles.row, !isDetailPane && styles.readable]}>
        <ActionBarContext value={true}>{children}</ActionBarContext>
      </View>
    </View>
  );
};

export default ActionBar;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    bar: {
      alignItems: 'center',
      paddingTop: GAP,
      borderTopWidth: 1,
      borderColor: colors.border,
      backgroundColor: colors.card,
    },
    row: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      gap: 10,
      width: '100%',
      paddingHorizontal: GUTTER,
    },
    readable: {maxWidth: READABLE_WIDTH},
  });
