import {useEffectEvent, useLayoutEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {prepareZXingModule, readBarcodes} from 'zxing-wasm/reader';
import {subscribeToWindow} from './subscribeToWindow';

const READER_OPTIONS = {
  formats: ['QRCode', 'DataMatrix', 'Code128', 'Code39', 'EAN13', 'EAN8'],
  maxNumberOfSymbols: 1,
  textMode: 'Plain',
};
const FRAME_STYLE = {width: '60%', height: '36%', objectFit: 'contain'};

// By default the library downloads this file from a CDN.
prepareZXingModule({overrides: {locateFile: () => '/preview/zxing.wasm'}});

/** Shows and decodes each image whose URL arrives in a `kitproof:frame` event. */
const ScannerView = ({isTorchOn, onCode}) => {
  const [frameUrl, setFrameUrl] = useState(null);
  const reportCode = useEffectEvent(onCode);

  // A layout effect, so that no frame is lost once the view is on screen.
  useLayoutEffect(
    () =>
      subscribeToWindow(['kitproof:frame'], async ({detail: url}) => {
        setFrameUrl(url);
        const bytes = new Uint8Array(await (await fetch(url)).arrayBuffer());
        const [barcode] = await readBarcodes(bytes, READER_OPTIONS);
        if (barcode) {
          reportCode(barcode.text);
        }
      }),
    [],
  );

  return (
    <View
      testID="scannerView"
      style={[styles.view, isTorchOn && styles.illuminated]}>
      {frameUrl && <img src={frameUrl} alt="" style={FRAME_STYLE} />}
    </View>
  );
};

export default ScannerView;

const styles = StyleSheet.create({
  view: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingBottom: 40,
    backgroundColor: '#2B323B',
  },
  illuminated: {backgroundColor: '#5B6470'},
});
