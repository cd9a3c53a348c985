import './support/browserGlobals';
import './support/nativeModules';
import {handleNativeRequest} from './support/nativeNetworking';
import {createAnonymousClient} from '@api/httpClient';
import {network as standIn} from '../../dev/standIns/network';
import {files} from '../../src/platform/files';
import {createNetwork} from '../../src/platform/network';

const apiUrl = 'https://kitproof.example';
const adapter = createNetwork({apiUrl});

test.each([
  ['adapter', adapter],
  ['stand-in', standIn],
])(
  'the %s reports the current connectivity to a new subscriber',
  async (_name, network) => {
    expect(await new Promise(network.subscribeToConnectivity)).toBe(true);
  },
);

test('an upload reaches the native module as a multipart file part', async () => {
  const {sendRequest} = createAnonymousClient({
    apiUrl,
    httpAdapter: adapter.httpAdapter,
  });
  const file = {
    uri: 'file:///app/photo.jpg',
    name: 'photo.jpg',
    type: 'image/jpeg',
  };
  const data = new FormData();
  data.append('file', await files.createUploadPart(file));
  handleNativeRequest.mockReturnValue({});

  await sendRequest({method: 'POST', url: '/media', data});

  const [request] = handleNativeRequest.mock.lastCall;
  expect(request.data.formData).toMatchObject([{...file, fieldName: 'file'}]);
  // The native module adds the multipart Content-Type with its boundary.
  expect(request.headers).not.toHaveProperty('content-type');
});
