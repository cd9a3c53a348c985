import './support/browserGlobals';
import './support/nativeModules';
import {readFileSync} from 'node:fs';
import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import * as reader from 'zxing-wasm/reader';
import StandIn from '../../dev/standIns/ScannerView';
import Adapter from '../../src/platform/ScannerView';
import {renderBarcode} from '../e2e/support/scanner';

reader.prepareZXingModule({
  overrides: {
    wasmBinary: readFileSync(
      require.resolve('zxing-wasm/reader/zxing_reader.wasm'),
    ),
  },
});

const getNativeCamera = () => screen.UNSAFE_getByType('CKCamera');

const emitNativeCode = text =>
  fireEvent(getNativeCamera(), 'readCode', {
    nativeEvent: {codeStringValue: text},
  });

const emitFrame = async (text, format) => {
  const png = await renderBarcode(text, format);
  const detail = `data:image/png;base64,${png.toString('base64')}`;
  act(() => {
    window.dispatchEvent(Object.assign(new Event('kitproof:frame'), {detail}));
  });
};

describe.each([
  ['adapter', Adapter, emitNativeCode],
  ['stand-in', StandIn, emitFrame],
])('the %s', (_name, ScannerView, showCode) => {
  test('reports the text of a code', async () => {
    const onCode = jest.fn();
    render(<ScannerView onCode={onCode} />);

    await showCode('LD-012');

    await waitFor(() => expect(onCode.mock.calls).toEqual([['LD-012']]), {
      timeout: 30000,
    });
  });
});

test.each([
  ['QRCode', 'https://hire.example/77', 'https://hire.example/77'],
  ['DataMatrix', 'SN-204418', 'SN-204418'],
  ['Code39', 'LD-012', 'LD-012'],
  ['EAN13', '5012345678900', '5012345678900'],
  ['EAN8', '96385074', '96385074'],
  ['UPCA', '036000291452', '0036000291452'],
])(
  'the stand-in decodes the pixels of %s',
  async (format, text, expectedText) => {
    const code = new Promise(resolve => render(<StandIn onCode={resolve} />));

    await emitFrame(text, format);

    expect(await code).toBe(expectedText);
  },
);

test('the adapter switches the native torch on', () => {
  render(<Adapter isTorchOn />);

  expect(getNativeCamera().props.torchMode).toBe('on');
});

test('the adapter reports a camera that cannot start', () => {
  const onError = jest.fn();
  render(<Adapter onError={onError} />);

  fireEvent(getNativeCamera(), 'error', {
    nativeEvent: {errorMessage: 'No camera'},
  });

  expect(onError.mock.calls).toEqual([[]]);
});
