import {useWindowDimensions} from 'react-native';
import {TABLET_MIN_WIDTH} from '@constants/sizing';

export const useIsTablet = () =>
  useWindowDimensions().width >= TABLET_MIN_WIDTH;
