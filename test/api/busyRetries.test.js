import {act, renderHook} from '@testing-library/react-native';
import {createAnonymousClient, createUserClient} from '@api/httpClient';
import {sendImportFile} from '@api/importsApi';
import {useHttpClient} from '@providers/AccountContext';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useToast} from '@providers/ToastProvider';
import {useFileExport} from '@utils/Hooks/useFileExport';
import '@translations/i18n';

jest.mock('@providers/AccountContext', () => ({
  useHttpClient: jest.fn(),
  useSyncEngine: () => ({}),
}));
jest.mock('@providers/RuntimeContext', () => ({
  usePlatformServices: jest.fn(),
}));
jest.mock('@providers/ToastProvider', () => ({useToast: jest.fn()}));

const buildErrorBody = code => ({code, message: 'Refused.', fieldErrors: {}});

const buildRefusal = code => ({
  response: {
    status: 429,
    headers: {'retry-after': '3'},
    data: buildErrorBody(code),
  },
});

const createClient = httpAdapter =>
  createUserClient({
    anonymousClient: createAnonymousClient({
      apiUrl: 'https://kitproof.example',
      httpAdapter,
    }),
    credentials: {getValue: () => ({access: 'access-1'})},
  });

const startImport = httpAdapter =>
  sendImportFile(createClient(httpAdapter), {
    kind: 'assets',
    filePart: 'Name',
    options: {},
  }).catch(error => error);

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

describe('an import', () => {
  const createAdapterThatIsBusyOnce = () =>
    jest
      .fn()
      .mockRejectedValueOnce(buildRefusal('organisation_busy'))
      .mockResolvedValue({status: 200, data: {createdCount: 1}});

  test('is not sent again before Retry-After has passed', async () => {
    const httpAdapter = createAdapterThatIsBusyOnce();
    startImport(httpAdapter);

    await jest.advanceTimersByTimeAsync(2999);

    expect(httpAdapter).toHaveBeenCalledTimes(1);
  });

  test('succeeds once Retry-After has passed', async () => {
    const resultPromise = startImport(createAdapterThatIsBusyOnce());

    await jest.advanceTimersByTimeAsync(3000);

    expect(await resultPromise).toEqual({createdCount: 1});
  });

  test('fails if the organisation stays busy', async () => {
    const resultPromise = startImport(() =>
      Promise.reject(buildRefusal('organisation_busy')),
    );

    await jest.runAllTimersAsync();

    expect(await resultPromise).toMatchObject({code: 'organisation_busy'});
  });

  test('is not repeated after a rate limit', async () => {
    const httpAdapter = jest.fn().mockRejectedValue(buildRefusal('throttled'));
    startImport(httpAdapter);

    await jest.runAllTimersAsync();

    expect(httpAdapter).toHaveBeenCalledTimes(1);
  });
});

describe('an export that is refused twice as busy', () => {
  const runExport = async () => {
    const refusal = {
      status: 429,
      errorText: JSON.stringify(buildErrorBody('organisation_busy')),
      retryAfter: '3',
    };
    const downloadFile = jest
      .fn()
      .mockResolvedValueOnce(refusal)
      .mockResolvedValueOnce(refusal)
      .mockResolvedValue({status: 200});
    const shareFile = jest.fn();
    const showNotice = jest.fn();
    useHttpClient.mockReturnValue(createClient());
    useToast.mockReturnValue({showNotice});
    usePlatformServices.mockReturnValue({
      files: {downloadFile, deleteFile: jest.fn(), getUri: jest.fn()},
      shareSheet: {shareFile},
    });
    const {result} = await renderHook(useFileExport);
    await act(() =>
      Promise.all([
        result.current.exportFile({url: '/me/export', fileName: 'me.json'}),
        jest.runAllTimersAsync(),
      ]),
    );
    return {shareFile, showNotice};
  };

  test('opens the share sheet', async () => {
    const {shareFile} = await runExport();

    expect(shareFile).toHaveBeenCalledTimes(1);
  });

  test('says once that it is waiting', async () => {
    const {showNotice} = await runExport();

    expect(showNotice).toHaveBeenCalledTimes(1);
  });
});
