import './support/nativeModules';
import {NativeModules, Platform} from 'react-native';
import {shareSheet as standIn} from '../../dev/standIns/shareSheet';
import {shareSheet as adapter} from '../../src/platform/shareSheet';

const FILE = {
  uri: 'file:///app/documents/exports/loans.csv',
  name: 'loans.csv',
  type: 'text/csv',
};

/** Receives the `{uri, name}` that reaches the native sheet or the browser's download. */
const offerFile = jest.fn();
let isAccepted;

NativeModules.RNShare.open.mockImplementation(async ({url, urls, filename}) => {
  offerFile({uri: Platform.OS === 'ios' ? urls?.[0] : url, name: filename});
  return {success: isAccepted};
});

global.document = {
  createElement: () => ({
    click() {
      offerFile({uri: this.href, name: this.download});
    },
  }),
};

beforeEach(() => {
  offerFile.mockClear();
  isAccepted = true;
});

describe.each([
  ['adapter', adapter],
  ['stand-in', standIn],
])('the %s', (_name, shareSheet) => {
  test('offers the file under its name', async () => {
    await shareSheet.shareFile(FILE);

    expect(offerFile.mock.calls).toEqual([
      [{uri: FILE.uri, name: 'loans.csv'}],
    ]);
  });

  test('resolves if the user cancels the sharing of text', async () => {
    isAccepted = false;

    await expect(shareSheet.shareText('abc')).resolves.toBeUndefined();
  });

  test('resolves if the user cancels', async () => {
    isAccepted = false;

    await expect(shareSheet.shareFile(FILE)).resolves.toBeUndefined();
  });
});

test('the adapter passes the media type, by which Android selects the receiving apps', async () => {
  await adapter.shareFile(FILE);

  expect(NativeModules.RNShare.open.mock.lastCall).toMatchObject([
    {type: 'text/csv'},
  ]);
});

test('the adapter passes text as the message', async () => {
  await adapter.shareText('abc');

  expect(NativeModules.RNShare.open.mock.lastCall).toMatchObject([
    {message: 'abc'},
  ]);
});
