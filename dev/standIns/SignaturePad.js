import {useRef} from 'react';

const SignaturePad = ({inkColor, backgroundColor, onChange}) => {
  const pointCountRef = useRef(0);
  const canvasStyle = {
    width: '100%',
    height: '100%',
    touchAction: 'none',
    backgroundColor,
  };

  const addPoint = ({target, nativeEvent}) => {
    const context = target.getContext('2d');
    context.lineTo(nativeEvent.offsetX, nativeEvent.offsetY);
    context.stroke();
    pointCountRef.current += 1;
  };

  const startStroke = event => {
    const canvas = event.target;
    const context = canvas.getContext('2d');
    if (pointCountRef.current === 0) {
      Object.assign(canvas, {
        width: canvas.clientWidth,
        height: canvas.clientHeight,
      });
      Object.assign(context, {
        strokeStyle: inkColor,
        fillStyle: backgroundColor,
        lineWidth: 2.5,
        lineCap: 'round',
        lineJoin: 'round',
      });
      context.fillRect(0, 0, canvas.width, canvas.height);
    }
    canvas.setPointerCapture(event.pointerId);
    context.beginPath();
    addPoint(event);
  };

  return (
    <canvas
      style={canvasStyle}
      onPointerDown={startStroke}
      onPointerMove={event =>
        event.target.hasPointerCapture(event.pointerId) && addPoint(event)
      }
      onLostPointerCapture={({target}) =>
        onChange({
          pointCount: pointCountRef.current,
          pngBase64: target.toDataURL().split(',')[1],
        })
      }
    />
  );
};

export default SignaturePad;
