import {useRef} from 'react';

// Metro defers a `require` until its first use; a default import would load at launch.
const SignatureCanvas = require('react-native-signature-canvas').default;

const PAGE_STYLE = `
  body, html { height: 100%; }
  .m-signature-pad, .m-signature-pad--body, .m-signature-pad--body canvas { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

/**
 * Fills its parent. Calls `onChange({pointCount, pngBase64})` after each stroke.
 * Remount it with a new `key` to clear it. The library drops the background when it resizes an
 * empty canvas, so the PNG can be transparent; the server flattens it onto white.
 */
const SignaturePad = ({inkColor, backgroundColor, onChange}) => {
  const canvasRef = useRef(null);
  const pointCountRef = useRef(0);

  const handleStrokes = strokesJson => {
    pointCountRef.current = JSON.parse(strokesJson).reduce(
      (sum, stroke) => sum + stroke.points.length,
      0,
    );
    canvasRef.current.readSignature();
  };

  return (
    <SignatureCanvas
      ref={canvasRef}
      penColor={inkColor}
      backgroundColor={backgroundColor}
      webStyle={PAGE_STYLE}
      // On Android this stops the enclosing ScrollView from intercepting a stroke.
      nestedScrollEnabled
      minWidth={1}
      maxWidth={3}
      onEnd={() => canvasRef.current.getData()}
      onGetData={handleStrokes}
      onOK={dataUrl =>
        onChange({
          pointCount: pointCountRef.current,
          pngBase64: dataUrl.split(',')[1],
        })
      }
    />
  );
};

export default SignaturePad;
