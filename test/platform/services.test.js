import './support/browserGlobals';
import './support/nativeModules';
import './support/nativeNetworking';
import {createStandIns} from '../../dev/standIns';
import {createPlatformServices} from '../../src/platform';
import {createFakePlatformServices} from '../fakes/platformServices';

// The stand-in would load the WebAssembly file from the preview's server.
jest.mock('sql.js', () => jest.fn());
jest.useFakeTimers();

/** Returns names such as `camera` and `camera.takePhoto`. */
const listMemberNames = services =>
  Object.entries(services)
    .flatMap(([serviceName, service]) => [
      serviceName,
      ...Object.keys(service).map(name => `${serviceName}.${name}`),
    ])
    .sort();

const expectedNames = listMemberNames(
  createPlatformServices({apiUrl: 'https://kitproof.example'}),
);

test('the stand-ins have exactly the members of the adapters', () => {
  expect(listMemberNames(createStandIns())).toEqual(expectedNames);
});

test('the fakes have every member of the adapters', () => {
  expect(listMemberNames(createFakePlatformServices())).toEqual(
    expect.arrayContaining(expectedNames),
  );
});
