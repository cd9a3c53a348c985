import {RFValue} from 'react-native-responsive-fontsize';
import {widthPercentageToDP} from 'react-native-responsive-screen';
import {clampNumber} from '@utils/numbers';

const DESIGN_SCREEN_HEIGHT = 900;

/** Unclamped, RFValue would double text on a large tablet and shrink it on a small phone. */
export const scaleFontSize = size =>
  clampNumber(RFValue(size, DESIGN_SCREEN_HEIGHT), size, size + 1);

export const GUTTER = clampNumber(Math.round(widthPercentageToDP(4.1)), 12, 16);
export const GAP = 12;
export const CARD_PADDING = 14;
export const CARD_RADIUS = 14;
export const CONTROL_RADIUS = 12;
export const BUTTON_HEIGHT = 52;
export const TOUCH_TARGET = 48;
export const READABLE_WIDTH = 680;
export const TABLET_MIN_WIDTH = 768;
export const RAIL_WIDTH = 88;
/** A tablet in landscape. */
export const WIDE_MIN_WIDTH = 1000;
export const FLOATING_BUTTON_CLEARANCE = 88;
