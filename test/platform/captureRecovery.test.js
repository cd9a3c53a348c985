import {
  launchPhoneApp,
  openRoute,
  pressControl,
  waitUntilSettled,
} from './support/phoneApp';
import {act, fireEvent, screen, within} from '@testing-library/react-native';
import {NativeModules} from 'react-native';
import {ROUTES} from '@constants/routeNames';
import {SAMPLE_ID} from '../fakes/sampleApi';
import {setLaunchUrl} from './support/launchUrl';
import {buildPickerFile} from './support/pickerFiles';

const {ImagePicker, ReactNativeFs} = NativeModules;
const ADMIN = {role: 'admin', isSparse: true};

const pressButton = name =>
  pressControl(screen.getAllByRole('button', {name}).at(-1));

const typeText = (label, text) => {
  fireEvent.changeText(screen.getByLabelText(label), text);
  return waitUntilSettled();
};

const savePhotoInCamera = async () => {
  const file = buildPickerFile('photo');
  await ReactNativeFs.writeFile(file.path, 'SlBFRw==');
  ReactNativeFs.readDir.mockResolvedValue([file]);
  const [, onResult] = ImagePicker.launchCamera.mock.lastCall;
  await act(async () => onResult({assets: [{uri: `file://${file.path}`}]}));
  await waitUntilSettled();
};

const restartBehindCamera = async launchOptions => {
  screen.unmount();
  await savePhotoInCamera();
  await launchPhoneApp(launchOptions);
  await waitUntilSettled();
};

test('the photo returns to the failed item for which it was taken', async () => {
  const items = ['Guard', 'Cable'].map(label => ({
    id: label,
    label,
    type: 'pass_fail',
  }));
  const launchOptions = {...ADMIN, overrides: {items}};
  await launchPhoneApp(launchOptions);
  await openRoute({name: ROUTES.RUN_INSPECTION}, {assetId: SAMPLE_ID});
  await pressControl(screen.getAllByRole('radio', {name: 'Fail'})[0]);
  await pressControl(screen.getAllByRole('radio', {name: 'Fail'})[1]);
  await pressButton('Take photo');

  await restartBehindCamera(launchOptions);

  expect(
    ['Item 1', 'Item 2'].map(
      label =>
        within(screen.getByLabelText(label)).queryAllByLabelText(/^Photo \d/)
          .length,
    ),
  ).toEqual([0, 1]);
});

test('a handover returns to its condition step', async () => {
  const overrides = {bookedPeriods: [], certificates: [], openIssues: []};
  const launchOptions = {...ADMIN, overrides};
  await launchPhoneApp(launchOptions);
  await openRoute(
    {name: ROUTES.LEND_EQUIPMENT},
    {assetId: SAMPLE_ID, borrowerUserId: SAMPLE_ID},
  );
  await pressButton('Continue');
  await pressButton('Take photo');

  await restartBehindCamera(launchOptions);

  expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

test('a return reopens with its photo', async () => {
  const launchOptions = {
    ...ADMIN,
    overrides: {returnedAt: null, photoKeys: []},
  };
  await launchPhoneApp(launchOptions);
  await openRoute({name: ROUTES.RETURN_EQUIPMENT}, {id: SAMPLE_ID});
  await pressButton('Take photo');

  await restartBehindCamera(launchOptions);

  expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
});

describe('an issue report', () => {
  beforeEach(async () => {
    await launchPhoneApp(ADMIN);
    await openRoute(
      {name: ROUTES.REPORT_ISSUE},
      {assetId: SAMPLE_ID, description: 'Guard'},
    );
    fireEvent.changeText(screen.getByDisplayValue('Guard'), 'Cover is split');
    await pressButton('Take photo');
    await restartBehindCamera(ADMIN);
  });

  test('reopens with its photo', () => {
    expect(screen.getByLabelText('Photo 1 of 1')).toBeOnTheScreen();
  });

  test('reopens with the text that replaced its prefill', () => {
    expect(screen.getByDisplayValue('Cover is split')).toBeOnTheScreen();
  });
});

test('a photographed page returns to its document field', async () => {
  await launchPhoneApp(ADMIN);
  await openRoute({name: ROUTES.QUALIFICATION_FORM}, {userId: SAMPLE_ID});
  await pressButton('Photograph a page');

  await restartBehindCamera(ADMIN);

  expect(screen.getByLabelText('Open document 1 of 1')).toBeOnTheScreen();
});

describe('a form without a draft', () => {
  beforeEach(async () => {
    await launchPhoneApp(ADMIN);
    await openRoute({name: ROUTES.ASSET_FORM}, {});
    await typeText('Name', 'Breaker');
    await pressButton('Take photo');
  });

  test('keeps its text', async () => {
    await restartBehindCamera(ADMIN);

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Breaker');
  });

  test('keeps an earlier photo beside the recovered one', async () => {
    await savePhotoInCamera();
    await pressButton('Take photo');

    await restartBehindCamera(ADMIN);

    expect(screen.getByLabelText('Photo 2 of 2')).toBeOnTheScreen();
  });

  test('is not reopened after its capture has finished', async () => {
    await savePhotoInCamera();
    screen.unmount();

    await launchPhoneApp(ADMIN);

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('is not reopened an hour later', async () => {
    jest.setSystemTime(Date.now() + 60 * 60 * 1000);

    await restartBehindCamera(ADMIN);

    expect(screen.queryByLabelText('Name')).toBeNull();
  });

  test('does not cover the screen of a link that launched the app', async () => {
    setLaunchUrl('kitproof://backups');

    await restartBehindCamera(ADMIN);

    expect(screen.getByRole('heading', {name: 'Backups'})).toBeOnTheScreen();
  });
});

test('a sheet in a tablet’s detail pane reopens with its photo', async () => {
  const launchOptions = {...ADMIN, width: 1180};
  await launchPhoneApp(launchOptions);
  await openRoute({name: ROUTES.ISSUES});
  await pressButton(/Circular saw/);
  await pressButton('Resolve');
  await pressButton('Take photo');

  await restartBehindCamera(launchOptions);

  expect(
    within(screen.getByLabelText('Resolve this issue?')).getByLabelText(
      'Photo 1 of 1',
    ),
  ).toBeOnTheScreen();
});

test('the photo of an identification is matched', async () => {
  const launchOptions = {role: 'staff'};
  await launchPhoneApp(launchOptions);
  await openRoute({name: ROUTES.IDENTIFY_ASSET});
  await pressButton('Take photo');

  await restartBehindCamera(launchOptions);

  expect(screen.getByText('Your photo')).toBeOnTheScreen();
});
