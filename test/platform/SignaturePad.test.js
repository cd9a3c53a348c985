import {fireEvent, render, screen} from '@testing-library/react-native';
import SignaturePad from '../../src/platform/SignaturePad';

// The library itself runs; only the page inside its WebView is replaced by `postMessage`.
jest.mock('react-native-webview', () => {
  const {useImperativeHandle} = require('react');
  const {View} = require('react-native');
  const WebView = ({ref, onMessage}) => {
    useImperativeHandle(ref, () => ({injectJavaScript: jest.fn()}));
    return <View testID="webView" onMessage={onMessage} />;
  };
  return {WebView};
});

const postMessage = data =>
  fireEvent(screen.getByTestId('webView'), 'message', {nativeEvent: {data}});

test('the pad reports the points of all strokes with the PNG', async () => {
  const onChange = jest.fn();
  const point = {time: 0, x: 1, y: 1};
  await render(
    <SignaturePad
      inkColor="#000000"
      backgroundColor="#FFFFFF"
      onChange={onChange}
    />,
  );

  await postMessage('END');
  await postMessage(
    JSON.stringify([{points: [point, point]}, {points: [point]}]),
  );
  await postMessage('data:image/png;base64,AAAA');

  expect(onChange.mock.calls).toEqual([[{pointCount: 3, pngBase64: 'AAAA'}]]);
});
