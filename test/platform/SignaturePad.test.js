import {fireEvent, render, screen} from '@testing-library/react-native';
import {View} from 'react-native';
import StandIn from '../../dev/standIns/SignaturePad';
import Adapter from '../../src/platform/SignaturePad';

const PNG_DATA_URL = 'data:image/png;base64,AAAA';
const mockInjectJavaScript = jest.fn();

// The library itself runs; only the page inside its WebView is replaced.
jest.mock('react-native-webview', () => {
  const {useImperativeHandle} = require('react');
  const {View: HostView} = require('react-native');
  const WebView = ({ref, onMessage}) => {
    useImperativeHandle(ref, () => ({injectJavaScript: mockInjectJavaScript}));
    return <HostView testID="webView" onMessage={onMessage} />;
  };
  return {WebView};
});

/** Answers the library's scripts as a newly loaded page does. */
const createWebViewDriver = () => {
  const strokes = [];
  const postMessage = data =>
    fireEvent(screen.getByTestId('webView'), 'message', {nativeEvent: {data}});
  mockInjectJavaScript.mockImplementation(script => {
    const messagesByScript = {
      'getData();true;': JSON.stringify(strokes),
      'readSignature();true;': PNG_DATA_URL,
    };
    postMessage(messagesByScript[script]);
  });
  return {
    drawStroke(pointCount) {
      strokes.push({points: Array(pointCount).fill({time: 0, x: 1, y: 1})});
      postMessage('END');
    },
  };
};

const createCanvasDriver = () => {
  const context = {beginPath() {}, fillRect() {}, lineTo() {}, stroke() {}};
  const event = {
    nativeEvent: {offsetX: 1, offsetY: 1},
    target: {
      getContext: () => context,
      hasPointerCapture: () => true,
      setPointerCapture() {},
      toDataURL: () => PNG_DATA_URL,
    },
  };
  return {
    drawStroke(pointCount) {
      const {props} = screen.UNSAFE_getByType('canvas');
      props.onPointerDown(event);
      for (let index = 1; index < pointCount; index++) {
        props.onPointerMove(event);
      }
      props.onLostPointerCapture(event);
    },
  };
};

describe.each([
  ['adapter', Adapter, createWebViewDriver],
  ['stand-in', StandIn, createCanvasDriver],
])('the %s', (_name, SignaturePad, createDriver) => {
  const onChange = jest.fn();
  const buildPad = key => (
    <SignaturePad
      key={key}
      inkColor="#000000"
      backgroundColor="#FFFFFF"
      onChange={onChange}
    />
  );

  beforeEach(() => {
    onChange.mockClear();
    render(buildPad('first'), {wrapper: View});
  });

  test('reports nothing before the first stroke', () => {
    expect(onChange).not.toHaveBeenCalled();
  });

  test('reports a stroke with the PNG in base64', () => {
    createDriver().drawStroke(12);

    expect(onChange.mock.calls).toEqual([
      [{pointCount: 12, pngBase64: 'AAAA'}],
    ]);
  });

  test('counts the points of all strokes', () => {
    const {drawStroke} = createDriver();
    drawStroke(2);

    drawStroke(1);

    expect(onChange.mock.lastCall).toMatchObject([{pointCount: 3}]);
  });

  test('counts from zero after a remount with a new key', () => {
    createDriver().drawStroke(12);
    screen.rerender(buildPad('second'));

    createDriver().drawStroke(1);

    expect(onChange.mock.lastCall).toMatchObject([{pointCount: 1}]);
  });
});
