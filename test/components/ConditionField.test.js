import {combineSlices, configureStore} from '@reduxjs/toolkit';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {useState} from 'react';
import {Provider} from 'react-redux';
import {serverApi} from '@api/serverApi';
import ConditionField from '@components/Condition/ConditionField';
import {EMPTY_CONDITION} from '@domain/inspectionRules';
import {AccountContext} from '@providers/AccountContext';
import {RuntimeContext} from '@providers/RuntimeContext';
import ToastProvider from '@providers/ToastProvider';
import {AppError} from '@utils/AppError';
import {createListenerSet} from '@utils/createListenerSet';
import {createFakePlatformServices} from '../fakes/platformServices';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@components/Media/StoredImage', () => 'StoredImage');

const RUST_NOTES = 'A patch of possible rust on the left of the photo.';

const advanceTime = (durationMs = 50) =>
  act(() => jest.advanceTimersByTimeAsync(durationMs));

const pressControl = async (role, name) => {
  fireEvent.press(screen.getByRole(role, {name}));
  await advanceTime();
  await advanceTime();
};

const takePhoto = () => pressControl('button', 'Take photo');

/** Each request stays pending until the test calls `resolveRequest` or `rejectRequest` with its index. */
const renderField = ({initialValue = EMPTY_CONDITION, loanId} = {}) => {
  const requests = [];
  const statusListeners = createListenerSet();
  const status = {hasConnection: true};
  let photoCount = 0;
  let currentValue;
  const account = {
    httpClient: {
      sendRequest: config =>
        new Promise((resolve, reject) =>
          requests.push({config, resolve, reject}),
        ),
    },
    syncEngine: {
      getStatus: () => status,
      subscribeToStatus: statusListeners.addListener,
      media: {
        storePhoto: async () => `key-${++photoCount}`,
        getMediaUri: async key => `file:///${key}.jpg`,
      },
    },
  };
  const sessionManager = {getActiveAccount: () => account};
  const store = configureStore({
    reducer: combineSlices(serverApi),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({thunk: {extraArgument: {sessionManager}}}).concat(
        serverApi.middleware,
      ),
  });

  const Form = () => {
    const [value, setValue] = useState(initialValue);
    currentValue = value;
    return (
      <ConditionField
        assetId="asset-1"
        loanId={loanId}
        value={value}
        onChange={changes => setValue({...value, ...changes})}
      />
    );
  };

  render(
    <Provider store={store}>
      <RuntimeContext value={{platformServices: createFakePlatformServices()}}>
        <AccountContext value={{account}}>
          <ToastProvider>
            <Form />
          </ToastProvider>
        </AccountContext>
      </RuntimeContext>
    </Provider>,
  );

  return {
    requests,
    getValue: () => currentValue,
    resolveRequest(index, score, overrides) {
      requests[index].resolve({
        score,
        notes: RUST_NOTES,
        isConclusive: true,
        suspectRegions: [],
        ...overrides,
      });
      return advanceTime();
    },
    rejectRequest(index, code, details) {
      requests[index].reject(new AppError(code, code, details));
      return advanceTime();
    },
    setConnection(hasConnection) {
      status.hasConnection = hasConnection;
      act(() => statusListeners.notifyListeners());
      return advanceTime();
    },
  };
};

beforeEach(() => jest.useFakeTimers());

test('invites a photo when there is none', () => {
  renderField();

  expect(screen.getByText('Add a photo for an AI suggestion')).toBeVisible();
});

test('sends the photo with the asset id', async () => {
  const {requests} = renderField();

  await takePhoto();

  expect(requests.map(({config}) => [config.url, ...config.data])).toEqual([
    ['/assess', ['assetId', 'asset-1'], ['photos', 'file:///key-1.jpg']],
  ]);
});

test('sends the loan id at a return', async () => {
  const {requests} = renderField({loanId: 'loan-1'});

  await takePhoto();

  expect([...requests[0].config.data]).toContainEqual(['loanId', 'loan-1']);
});

test('shows and preselects the suggestion', async () => {
  const field = renderField();
  await takePhoto();

  await field.resolveRequest(0, 3);

  expect(screen.getByText(RUST_NOTES)).toBeVisible();
  expect(screen.getByRole('radio', {name: /Fair/})).toBeChecked();
});

test('does not preselect Unserviceable', async () => {
  const field = renderField();
  await takePhoto();

  await field.resolveRequest(0, 1);

  expect(field.getValue()).toMatchObject({score: null, aiScore: 1});
});

test('does not preselect an inconclusive suggestion', async () => {
  const field = renderField();
  await takePhoto();

  await field.resolveRequest(0, 4, {isConclusive: false});

  expect(field.getValue()).toMatchObject({score: null, aiScore: 4});
});

test('outlines the suspect region on the photo', async () => {
  const field = renderField();
  await takePhoto();
  const bounds = {left: 0.25, top: 0.5, width: 0.2, height: 0.1};

  await field.resolveRequest(0, 3, {
    suspectRegions: [{photoIndex: 0, photoAspectRatio: 1.5, ...bounds}],
  });

  expect(screen.getByTestId('suspect-region')).toHaveStyle({
    left: '25%',
    top: '50%',
    width: '20%',
    height: '10%',
  });
});

test('keeps a score chosen while the request is pending', async () => {
  const field = renderField();
  await takePhoto();
  await pressControl('radio', /Poor/);

  await field.resolveRequest(0, 4);

  expect(field.getValue()).toMatchObject({score: 2, aiScore: 4});
});

test('replaces a preselected score when another photo is assessed', async () => {
  const field = renderField();
  await takePhoto();
  await field.resolveRequest(0, 4);
  await takePhoto();

  await field.resolveRequest(1, 2);

  expect(field.getValue()).toMatchObject({score: 2, aiScore: 2});
});

test('clears the suggestion when its photo is removed', async () => {
  const field = renderField();
  await takePhoto();
  await field.resolveRequest(0, 3);

  await pressControl('button', 'Photo 1 of 1');
  await pressControl('button', 'Remove photo');

  expect(field.getValue()).toEqual(EMPTY_CONDITION);
});

test('ignores the response for an earlier set of photos', async () => {
  const field = renderField();
  await takePhoto();
  await takePhoto();

  await field.resolveRequest(0, 5);

  expect(field.getValue()).toMatchObject({score: null, aiScore: null});
});

test('does not assess a resumed draft that has a suggestion', async () => {
  const {requests} = renderField({
    initialValue: {score: 3, aiScore: 3, notes: '', photoKeys: ['key-0']},
  });

  await advanceTime();

  expect(requests).toEqual([]);
});

test('shows AI unavailable after 10 seconds', async () => {
  renderField();
  await takePhoto();

  await advanceTime(9800);
  expect(screen.getByText('Assessing…')).toBeVisible();
  await advanceTime(200);
  expect(screen.getByText('AI unavailable')).toBeVisible();
});

test('ignores a response after the timeout', async () => {
  const field = renderField();
  await takePhoto();
  await advanceTime(10000);

  await field.resolveRequest(0, 5);

  expect(field.getValue()).toMatchObject({score: null, aiScore: null});
});

test('repeats a failed request on Retry', async () => {
  const field = renderField();
  await takePhoto();
  await field.rejectRequest(0, 'server_error', {status: 500});

  await pressControl('button', 'Retry');
  await field.resolveRequest(1, 4);

  expect(field.getValue()).toMatchObject({score: 4, aiScore: 4});
});

test('shows AI unavailable without a request when offline', async () => {
  const field = renderField();
  await field.setConnection(false);

  await takePhoto();

  expect(screen.getByText('AI unavailable')).toBeVisible();
  expect(field.requests).toEqual([]);
});

test('sends the request when the connection returns', async () => {
  const field = renderField();
  await field.setConnection(false);
  await takePhoto();

  await field.setConnection(true);

  expect(field.requests).toHaveLength(1);
});

describe('when the first of two photos is too dark', () => {
  let field;

  beforeEach(async () => {
    field = renderField();
    await takePhoto();
    await takePhoto();
    await field.rejectRequest(1, 'photo_dark', {
      status: 422,
      fieldErrors: {'photos.0': ['Retake the photo: photos[0] is dark.']},
    });
  });

  test('names the photo and the reason', () => {
    expect(screen.getByText('The AI cannot use photo 1')).toBeVisible();
    expect(screen.getByText(/too dark/)).toBeVisible();
  });

  test('stores the reason', () => {
    expect(field.getValue().refusalReason).toBe('photo_dark');
  });

  test('Retake clears the reason', async () => {
    await pressControl('button', 'Retake');

    expect(field.getValue().refusalReason).toBeUndefined();
  });

  test('Retake replaces only that photo', async () => {
    await pressControl('button', 'Retake');

    expect(field.getValue().photoKeys).toEqual(['key-3', 'key-2']);
  });
});
