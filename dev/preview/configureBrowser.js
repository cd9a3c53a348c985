import {Dimensions, Platform} from 'react-native';
import {getControls} from './controls';

// react-native-gifted-charts reads this on import; from 0.87 it draws gradients with CSS.
Platform.constants = {reactNativeVersion: {major: 0, minor: 87, patch: 0}};

// A browser has no text size setting. The large-text screenshots set this for the layouts that read it.
Dimensions.get('window').fontScale = getControls().fontScale;
