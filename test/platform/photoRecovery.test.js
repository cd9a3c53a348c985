import './support/browserGlobals';
import './support/nativeModules';
import './support/nativeNetworking';
import {NativeModules} from 'react-native';
import {updateControls} from '../../dev/preview/controls';
import {camera as standIn} from '../../dev/standIns/camera';
import {chooseFile} from '../../dev/standIns/chooseFile';
import {camera as adapter} from '../../src/platform/camera';
import {buildPickerFile} from './support/pickerFiles';

jest.mock('../../dev/standIns/chooseFile');

const {readDir} = NativeModules.ReactNativeFs;
const MINUTE_MS = 60000;

const interruptNativeCapture = ({isCancelled}) =>
  readDir.mockResolvedValue([
    buildPickerFile('photo', {size: isCancelled ? 0 : 4}),
  ]);

const interruptBrowserCapture = ({isCancelled}) =>
  new Promise(resolve => {
    global.location = {reload: resolve};
    chooseFile.mockResolvedValue(isCancelled ? null : new Blob(['JPEG']));
    updateControls({isKilledByCamera: true});
    standIn.takePhoto();
  });

describe.each([
  ['adapter', adapter, interruptNativeCapture],
  ['stand-in', standIn, interruptBrowserCapture],
])('the %s', (_name, camera, interruptCapture) => {
  test('recovers the photo of an interrupted capture', async () => {
    const startedAtMs = Date.now();
    await interruptCapture({isCancelled: false});

    expect(await camera.recoverPhoto(startedAtMs)).toMatch(/^(file|blob):/);
  });

  test('recovers nothing from a cancelled capture', async () => {
    const startedAtMs = Date.now();
    await interruptCapture({isCancelled: true});

    expect(await camera.recoverPhoto(startedAtMs)).toBeNull();
  });

  test('does not recover the photo of an earlier capture', async () => {
    await interruptCapture({isCancelled: false});

    expect(await camera.recoverPhoto(Date.now() + MINUTE_MS)).toBeNull();
  });
});

test('a cancelled capture does not take the photo of the device’s next user', async () => {
  const startedAtMs = Date.now();
  readDir.mockResolvedValue([
    buildPickerFile('later', {delayMs: MINUTE_MS}),
    buildPickerFile('cancelled', {size: 0, delayMs: 0}),
  ]);

  expect(await adapter.recoverPhoto(startedAtMs)).toBeNull();
});

test('a photo that the server would refuse as too large is not recovered', async () => {
  const startedAtMs = Date.now();
  readDir.mockResolvedValue([buildPickerFile('photo', {size: 30000000})]);

  expect(await adapter.recoverPhoto(startedAtMs)).toBeNull();
});
