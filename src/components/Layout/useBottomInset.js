import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useContext} from 'react';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsTablet} from '@utils/Hooks/useIsTablet';

/** Returns the bottom safe-area inset, or 0 where the tab bar already covers it. */
export const useBottomInset = () => {
  const isInTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const isTablet = useIsTablet();
  const {bottom} = useSafeAreaInsets();
  return isInTabs && !isTablet ? 0 : bottom;
};
