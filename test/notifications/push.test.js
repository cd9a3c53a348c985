import {waitFor} from '@testing-library/react-native';
import {startDelivery} from '@screens/MainStack/Notifications/startDelivery';
import {createListenerSet} from '@utils/createListenerSet';
import {createPushService} from '../../src/platform/pushService';
import {createDatabase} from '../assignments/support';
import {createFakePlatformServices} from '../fakes/platformServices';

const NOTIFICATION = {
  deduplicationKey: 'fault:opened',
  kind: 'issue',
  title: 'Out of service: Circular saw',
  refEntity: 'issue',
  refId: 'fault',
  refCount: 1,
};

describe('delivery', () => {
  let platformServices;
  let sendRequest;
  let delivery;

  beforeEach(async () => {
    platformServices = createFakePlatformServices();
    sendRequest = jest.fn(async () => {});
    const syncEngine = {
      database: await createDatabase([]),
      subscribeToMessages: createListenerSet().addListener,
    };
    delivery = startDelivery({
      account: {httpClient: {sendRequest}, syncEngine},
      platformServices,
    });
  });

  afterEach(() => delivery.pauseDelivery());

  test('the registered token is sent to the server', () =>
    waitFor(() =>
      expect(sendRequest).toHaveBeenCalledWith({
        method: 'PUT',
        url: '/me/push-token',
        data: {token: 'push-token-1'},
      }),
    ));

  test('a push is displayed with the record that it opens', async () => {
    await platformServices.pushService.emitMessage({
      notifications: [NOTIFICATION],
    });

    expect(platformServices.systemNotifications.listDisplayed()).toMatchObject([
      {
        title: NOTIFICATION.title,
        data: {userId: 'sam', refEntity: 'issue', refId: 'fault'},
      },
    ]);
  });

  test('sign-out unregisters the token on the device', async () => {
    await delivery.endDelivery();

    expect(platformServices.pushService.registrations).toEqual([
      {token: 'push-token-1', isActive: false},
    ]);
  });

  test('sign-out deletes the token on the server', async () => {
    await delivery.endDelivery();

    expect(sendRequest).toHaveBeenCalledWith({
      method: 'DELETE',
      url: '/me/push-token',
    });
  });
});

describe('PushService', () => {
  const registerService = async () => {
    const socket = createListenerSet();
    const service = createPushService();
    const handler = jest.fn();
    service.onMessage(handler);
    const token = await service.register({
      subscribeToMessages: socket.addListener,
    });
    const emitPush = tokens =>
      socket.notifyListeners({
        type: 'push',
        tokens,
        notifications: [NOTIFICATION],
      });
    return {service, handler, token, emitPush};
  };

  test('only a push that is addressed to its token reaches the handler', async () => {
    const {handler, token, emitPush} = await registerService();

    emitPush(['another-device']);
    emitPush(['another-device', token]);

    expect(handler.mock.calls).toEqual([[{notifications: [NOTIFICATION]}]]);
  });

  test('no push reaches the handler after unregister', async () => {
    const {service, handler, token, emitPush} = await registerService();
    await service.unregister();

    emitPush([token]);

    expect(handler).not.toHaveBeenCalled();
  });
});
