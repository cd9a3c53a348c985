import './support/nativeModules';
import {NativeModules, Platform} from 'react-native';
import {shareSheet} from '../../src/platform/shareSheet';

const uri = 'file:///app/documents/exports/loans.csv';

test('a cancelled share sheet resolves after it has offered the file', async () => {
  NativeModules.RNShare.open.mockResolvedValue({success: false});

  await shareSheet.shareFile({uri, name: 'loans.csv', type: 'text/csv'});

  expect(NativeModules.RNShare.open.mock.lastCall).toMatchObject([
    Platform.select({
      ios: {urls: [uri]},
      android: {url: uri, type: 'text/csv'},
    }),
  ]);
});
