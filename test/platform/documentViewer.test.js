import './support/nativeModules';
import {NativeModules, Platform} from 'react-native';
import {documentViewer} from '../../src/platform/documentViewer';

const DOCUMENT = {uri: 'file:///app/report.pdf', type: 'application/pdf'};
const {actionViewIntent, presentPreview} = NativeModules.ReactNativeBlobUtil;
const openViewer = Platform.select({
  android: actionViewIntent,
  ios: presentPreview,
});

test('passes the file to the native viewer', async () => {
  await documentViewer.viewDocument(DOCUMENT);

  expect(openViewer.mock.lastCall).toEqual(
    Platform.select({
      android: ['/app/report.pdf', 'application/pdf', null],
      ios: ['file:///app/report.pdf', null],
    }),
  );
});

test('rejects with document_viewer_unavailable if no app can open the file', async () => {
  openViewer.mockRejectedValueOnce({
    code: 'ENOAPP',
    message: 'No app installed',
  });

  await expect(documentViewer.viewDocument(DOCUMENT)).rejects.toMatchObject({
    code: 'document_viewer_unavailable',
  });
});
