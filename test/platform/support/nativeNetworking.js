/** Installs React Native's own XMLHttpRequest and FormData on a fake native module. Import it before axios. */
import {DeviceEventEmitter, NativeModules, Platform} from 'react-native';

/** Receives `{method, url, headers, data}` as the native module does, and returns the JSON body. */
export const handleNativeRequest = jest.fn();

const sendResponse = async (requestId, request) => {
  const body = JSON.stringify(await handleNativeRequest(request));
  const headers = {'Content-Type': 'application/json'};
  DeviceEventEmitter.emit('didReceiveNetworkResponse', [
    requestId,
    200,
    headers,
  ]);
  DeviceEventEmitter.emit('didReceiveNetworkData', [requestId, body]);
  DeviceEventEmitter.emit('didCompleteNetworkResponse', [requestId]);
};

let lastRequestId = 0;

NativeModules.Networking.sendRequest = Platform.select({
  ios(request, reportRequestId) {
    lastRequestId += 1;
    reportRequestId(lastRequestId);
    sendResponse(lastRequestId, request);
  },
  android(method, url, requestId, headerEntries, data) {
    const headers = Object.fromEntries(headerEntries);
    sendResponse(requestId, {method, url, headers, data});
  },
});

for (const name of ['FormData', 'XMLHttpRequest']) {
  global[name] = jest.requireActual(
    `react-native/Libraries/Network/${name}`,
  ).default;
}

global.WebSocket = class UnconnectedWebSocket {
  close() {}
};
