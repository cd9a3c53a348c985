import {useRef} from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

const PAGE_STYLE = `
  body, html { height: 100%; }
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }
`;

/**
 * Fills its parent. Calls `onChange({pointCount, pngBase64})` after each stroke.
 * Remount it with a new `key` to clear it.
 */
const SignaturePad = ({inkColor, backgroundColor, onStrokeStart, onChange}) => {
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
      onBegin={onStrokeStart}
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
