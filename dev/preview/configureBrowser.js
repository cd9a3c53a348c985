import {Platform} from 'react-native';

// react-native-gifted-charts reads this on import; from 0.87 it draws gradients with CSS.
Platform.constants = {reactNativeVersion: {major: 0, minor: 87, patch: 0}};
