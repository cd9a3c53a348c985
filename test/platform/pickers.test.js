import './support/browserGlobals';
import './support/nativeModules';
import './support/nativeNetworking';
import {NativeModules} from 'react-native';
import {camera as cameraStandIn} from '../../dev/standIns/camera';
import {chooseFile} from '../../dev/standIns/chooseFile';
import {documentPicker as documentPickerStandIn} from '../../dev/standIns/documentPicker';
import {camera as cameraAdapter} from '../../src/platform/camera';
import {documentPicker as documentPickerAdapter} from '../../src/platform/documentPicker';

jest.mock('../../dev/standIns/chooseFile');

const {ImagePicker, RNDocumentPicker} = NativeModules;
const CAMERA_METHOD_NAMES = ['takePhoto', 'choosePhoto'];
const SPREADSHEET = {name: 'rota.csv', type: 'text/csv', size: 4};

const mockCameraResult = result => {
  const launchPicker = (_options, onResult) => onResult(result);
  ImagePicker.launchCamera.mockImplementation(launchPicker);
  ImagePicker.launchImageLibrary.mockImplementation(launchPicker);
};

const mockPickedSpreadsheet = copyResult => {
  RNDocumentPicker.pick.mockResolvedValue([
    {...SPREADSHEET, uri: 'content://downloads/7'},
  ]);
  RNDocumentPicker.keepLocalCopy.mockResolvedValue([copyResult]);
};

describe.each([
  ['adapter', cameraAdapter, documentPickerAdapter],
  ['stand-in', cameraStandIn, documentPickerStandIn],
])('the %s', (_name, camera, documentPicker) => {
  test.each(CAMERA_METHOD_NAMES)(
    '%s resolves to a local URI',
    async methodName => {
      chooseFile.mockResolvedValue(new File(['JPEG'], 'photo.jpg'));
      mockCameraResult({assets: [{uri: 'file:///cache/photo.jpg'}]});

      expect(await camera[methodName]()).toMatch(/^(file|blob):/);
    },
  );

  test.each(CAMERA_METHOD_NAMES)(
    '%s resolves to null when cancelled',
    async methodName => {
      chooseFile.mockResolvedValue(null);
      mockCameraResult({didCancel: true});

      expect(await camera[methodName]()).toBeNull();
    },
  );

  test('resolves to a local copy of a spreadsheet', async () => {
    chooseFile.mockResolvedValue(
      new File(['Name'], 'rota.csv', {type: 'text/csv'}),
    );
    mockPickedSpreadsheet({
      status: 'success',
      localUri: 'file:///cache/rota.csv',
    });

    expect(await documentPicker.pickSpreadsheet()).toEqual({
      ...SPREADSHEET,
      uri: expect.stringMatching(/^(file|blob):/),
    });
  });

  test('resolves to null when the document picker is cancelled', async () => {
    chooseFile.mockResolvedValue(null);
    RNDocumentPicker.pick.mockRejectedValue({code: 'OPERATION_CANCELED'});

    expect(await documentPicker.pickSpreadsheet()).toBeNull();
  });
});

test.each([
  ['permission', 'camera_denied'],
  ['others', 'camera_unavailable'],
])('the camera error %s means %s', async (errorCode, code) => {
  mockCameraResult({errorCode});

  await expect(cameraAdapter.takePhoto()).rejects.toMatchObject({code});
});

test('a spreadsheet that cannot be copied rejects with storage_failed', async () => {
  mockPickedSpreadsheet({
    status: 'error',
    copyError: 'No space left on device',
  });

  await expect(documentPickerAdapter.pickSpreadsheet()).rejects.toMatchObject({
    code: 'storage_failed',
  });
});
