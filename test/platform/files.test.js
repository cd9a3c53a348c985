import './support/browserGlobals';
import './support/nativeModules';
import './support/nativeNetworking';
import {NativeModules} from 'react-native';
import {files as standIn} from '../../dev/standIns/files';
import {files as adapter} from '../../src/platform/files';

const {ReactNativeBlobUtil, ReactNativeFs} = NativeModules;
const DOWNLOAD = {url: 'https://kitproof.example/a.csv', path: 'user/a.csv'};

const mockNativeDownload = ({status, text, headers}) =>
  ReactNativeBlobUtil.fetchBlob.mockImplementationOnce(
    async ({path}, ...parameters) => {
      await ReactNativeFs.writeFile(path, btoa(text));
      ReactNativeBlobUtil.readFile = async () => btoa(text);
      parameters.at(-1)(null, 'path', path, {status, headers});
    },
  );

const mockBrowserDownload = ({status, text, headers}) =>
  jest
    .spyOn(global, 'fetch')
    .mockResolvedValueOnce(new Response(text, {status, headers}));

afterEach(() => jest.useRealTimers());

describe.each([
  ['adapter', adapter, mockNativeDownload],
  ['stand-in', standIn, mockBrowserDownload],
])('the %s', (_name, files, mockDownload) => {
  beforeEach(() => files.deleteFile('user'));

  test('writes a text file', async () => {
    await files.writeText('user/rows.csv', 'Kärcher');

    expect(await files.getUri('user/rows.csv')).toMatch(/^(file|blob):/);
  });

  test('copies a file from its URI', async () => {
    await files.writeBase64('user/first.png', 'AAAA');

    await files.copyFile(
      await files.getUri('user/first.png'),
      'user/second.png',
    );

    expect(await files.getUri('user/second.png')).toMatch(/^(file|blob):/);
  });

  test('deletes a directory with its content', async () => {
    await files.writeBase64('user/captures/photo.png', 'AAAA');

    await files.deleteFile('user');

    expect(await files.getUri('user/captures/photo.png')).toBeNull();
  });

  test('replaces an existing file with a download', async () => {
    await files.writeBase64(DOWNLOAD.path, 'AAAA');
    mockDownload({status: 200, text: 'Name,Tag'});

    expect(await files.downloadFile(DOWNLOAD)).toEqual({
      status: 200,
      byteCount: 8,
    });
  });

  test('returns the Retry-After header of a refused download', async () => {
    mockDownload({status: 429, text: 'Busy', headers: {'retry-after': '2'}});

    expect(await files.downloadFile(DOWNLOAD)).toMatchObject({retryAfter: '2'});
  });

  test('returns the body of a refused download and stores no file', async () => {
    mockDownload({status: 403, text: 'Forbidden'});

    expect(await files.downloadFile(DOWNLOAD)).toEqual({
      status: 403,
      errorText: 'Forbidden',
    });
    expect(await files.getUri(DOWNLOAD.path)).toBeNull();
  });
});

test('the adapter rejects a download that receives nothing for two minutes', async () => {
  jest.useFakeTimers();
  ReactNativeBlobUtil.fetchBlob.mockImplementationOnce(() => {});
  const errorPromise = adapter.downloadFile(DOWNLOAD).catch(error => error);

  await jest.advanceTimersByTimeAsync(120000);

  expect((await errorPromise).code).toBe('network_error');
});

test('the adapter excludes its directories from iCloud backups', async () => {
  await adapter.writeBase64('signatures/first.png', 'AAAA');

  expect(ReactNativeFs.mkdir).toHaveBeenLastCalledWith(
    '/app/documents/signatures',
    {NSURLIsExcludedFromBackupKey: true},
  );
});

test('the adapter sends the method and body of a download', async () => {
  mockNativeDownload({status: 200, text: 'Name,Tag'});

  await adapter.downloadFile({...DOWNLOAD, method: 'POST', body: '{}'});

  const [, , method, , , body] = ReactNativeBlobUtil.fetchBlob.mock.lastCall;
  expect([method, body]).toEqual(['POST', '{}']);
});
