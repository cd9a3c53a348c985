import {RefreshControl} from 'react-native';
import {
  FLOATING_BUTTON_CLEARANCE,
  GAP,
  GUTTER,
  READABLE_WIDTH,
} from '@constants/sizing';
import {useTheme} from '@providers/ThemeProvider';
import {useAsyncAction} from '@utils/Hooks/useAsyncAction';
import {useIsDetailPane} from './DetailPaneContext';
import {useBottomInset} from './useBottomInset';

/** The props that a screen's ScrollView and FlatList share. `isWide` lifts the readable width. */
export const useScrollProps = ({
  onRefresh,
  hasFloatingButton = false,
  isWide = false,
}) => {
  const {colors} = useTheme();
  const bottomInset = useBottomInset();
  const isDetailPane = useIsDetailPane();
  const [runRefresh, isRefreshing] = useAsyncAction(onRefresh);

  return {
    keyboardShouldPersistTaps: 'handled',
    // Android would detach a focused text field that the keyboard pushes out of view.
    removeClippedSubviews: false,
    refreshControl: onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={runRefresh}
        tintColor={colors.link}
        colors={[colors.primary]}
      />
    ),
    contentContainerStyle: {
      flexGrow: 1,
      alignSelf: 'center',
      gap: GAP,
      width: '100%',
      maxWidth: isWide || isDetailPane ? undefined : READABLE_WIDTH,
      paddingHorizontal: GUTTER,
      paddingTop: GUTTER,
      paddingBottom:
        bottomInset + (hasFloatingButton ? FLOATING_BUTTON_CLEARANCE : GUTTER),
    },
  };
};
