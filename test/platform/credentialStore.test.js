import './support/browserGlobals';
import './support/nativeModules';
import {NativeModules, Platform} from 'react-native';
import {updateControls} from '../../dev/preview/controls';
import {credentialStore as standIn} from '../../dev/standIns/credentialStore';
import {createCredentialStore} from '../../src/platform/credentialStore';
import {files} from '../../src/platform/files';

const keychain = NativeModules.RNKeychainManager;
const {damagedServices, failingServices} = keychain;

const mockWriteFailure = key => {
  failingServices.add(`uk.kitproof.${key}`);
  updateControls({isStorageFull: true});
};

beforeEach(() => {
  failingServices.clear();
  damagedServices.clear();
});

describe.each([
  ['adapter', createCredentialStore()],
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

describe(`on ${Platform.OS}`, () => {
  let adapter;

  beforeEach(async () => {
    adapter = createCredentialStore();
    await adapter.setItem('device', 'stored');
  });

  if (Platform.OS === 'android') {
    test('an item that cannot be decrypted reads as absent', async () => {
      damagedServices.add('uk.kitproof.device');

      expect(await adapter.getItem('device')).toBeNull();
    });

    test('an item that cannot be decrypted can be replaced', async () => {
      damagedServices.add('uk.kitproof.device');
      await adapter.getItem('device');

      await adapter.setItem('device', 'replaced');

      expect(await adapter.getItem('device')).toBe('replaced');
    });

    test('a read that fails once returns the item', async () => {
      jest
        .spyOn(keychain, 'getGenericPasswordForOptions')
        .mockRejectedValueOnce(new Error('Keystore operation failed'));

      expect(await adapter.getItem('device')).toBe('stored');
    });

    test('a read rejects while the whole Keystore is unavailable', async () => {
      damagedServices.add('uk.kitproof.device').add('uk.kitproof.device.probe');

      await expect(adapter.getItem('device')).rejects.toMatchObject({
        code: 'storage_failed',
      });
    });
  } else {
    test('a reinstalled app finds no item', async () => {
      await files.deleteFile('databases');

      expect(await createCredentialStore().getItem('device')).toBeNull();
    });

    test('an updated app keeps its items', async () => {
      await files.writeText('databases/user-sam.sqlite', 'SQLite format 3');

      expect(await createCredentialStore().getItem('device')).toBe('stored');
    });

    test('a write succeeds although its backup cannot be removed', async () => {
      jest
        .spyOn(keychain, 'resetGenericPasswordForOptions')
        .mockRejectedValueOnce(new Error('I/O error.'));

      await adapter.setItem('device', 'replaced');

      expect(await adapter.getItem('device')).toBe('replaced');
    });
  }
});
