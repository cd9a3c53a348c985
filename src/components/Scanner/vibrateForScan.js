import {Vibration} from 'react-native';

const ACCEPTANCE_DURATION_MS = 60;
// Android reads pauses and durations alternately. iOS reads only pauses, between pulses of a fixed duration.
const REFUSAL_PATTERN_MS = [0, 180, 120, 180];

export const vibrateForScan = ({isAccepted}) =>
  Vibration.vibrate(isAccepted ? ACCEPTANCE_DURATION_MS : REFUSAL_PATTERN_MS);
