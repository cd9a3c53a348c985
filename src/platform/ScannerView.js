import {StyleSheet} from 'react-native';
import {Camera} from 'react-native-camera-kit-no-google';

// Only iOS reads this list. Android's is in the BarcodeDecoder class, which patches/ adds.
const CODE_FORMATS = [
  'qr',
  'data-matrix',
  'code-128',
  'code-39',
  'ean-13',
  'ean-8',
];
// The library's default is 2 s.
const SCAN_INTERVAL_MS = 150;

/**
 * The live picture of the back camera, which needs the camera permission. It fills its parent.
 * Calls `onCode(text)` repeatedly while a code is in view, and on Android `onError()` if the camera cannot start.
 *
 * Android stops decoding for good when the view is detached, so unmount it while its screen is covered.
 * It also ignores an `isTorchOn` that is true on mount.
 */
const ScannerView = ({isTorchOn, onCode, onError}) => (
  <Camera
    scanBarcode
    allowedBarcodeTypes={CODE_FORMATS}
    scanThrottleDelay={SCAN_INTERVAL_MS}
    resizeMode="cover"
    torchMode={isTorchOn ? 'on' : 'off'}
    style={StyleSheet.absoluteFill}
    onReadCode={({nativeEvent}) => onCode(nativeEvent.codeStringValue)}
    onError={() => onError()}
  />
);

export default ScannerView;
