import {useWindowDimensions} from 'react-native';
import {MAX_FONT_SCALE} from '@constants/typography';
import {clampNumber} from '@utils/numbers';

/** Returns the factor, from 1 to `MAX_FONT_SCALE`, for a width that must grow with its text. */
export const useFontScale = () =>
  clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
