import './support/browserGlobals';
import './support/nativeModules';
import {credentialStore as standIn} from '../../dev/standIns/credentialStore';
import {credentialStore as adapter} from '../../src/platform/credentialStore';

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
});
