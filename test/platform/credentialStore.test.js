import './support/browserGlobals';
import './support/nativeModules';
import {NativeModules} from 'react-native';
import {updateControls} from '../../dev/preview/controls';
import {credentialStore as standIn} from '../../dev/standIns/credentialStore';
import {credentialStore as adapter} from '../../src/platform/credentialStore';

const {failingServices} = NativeModules.RNKeychainManager;

const mockWriteFailure = key => {
  failingServices.add(`uk.kitproof.${key}`);
  updateControls({isStorageFull: true});
};

beforeEach(() => failingServices.clear());

describe.each([
  ['adapter', adapter],
  ['stand-in', standIn],
])('the %s', (_name, credentialStore) => {
  test('keeps one JSON value for each key', async () => {
    await credentialStore.setItem('session.sam', {access: 'first'});
    await credentialStore.setItem('session.ann', {access: 'second'});

    expect(await credentialStore.getItem('session.sam')).toEqual({
      access: 'first',
    });
  });

  test('returns null for a removed key', async () => {
    await credentialStore.setItem('device', {userIds: []});

    await credentialStore.removeItem('device');

    expect(await credentialStore.getItem('device')).toBeNull();
  });

  test('rejects a failed write with storage_failed', async () => {
    mockWriteFailure('device');

    await expect(credentialStore.setItem('device', {})).rejects.toMatchObject({
      code: 'storage_failed',
    });
  });

  describe('after two failed writes', () => {
    beforeEach(async () => {
      await credentialStore.setItem('device', {userIds: ['sam']});
      mockWriteFailure('device');
      await credentialStore.setItem('device', {}).catch(() => {});
      await credentialStore.setItem('device', {}).catch(() => {});
    });

    test('returns the previous value', async () => {
      expect(await credentialStore.getItem('device')).toEqual({
        userIds: ['sam'],
      });
    });

    test('removes the previous value', async () => {
      await credentialStore.removeItem('device');

      expect(await credentialStore.getItem('device')).toBeNull();
    });
  });
});
