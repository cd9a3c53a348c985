import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import IconButton from '@components/Buttons/IconButton';
import AppText from '@components/Text/AppText';
import {GAP, GUTTER, TOUCH_TARGET} from '@constants/sizing';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';
import {normalizeCode} from '@domain/assetCodes';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import {getCurrentTime} from '@utils/clock';
import {reportUserActivity} from '@utils/userActivity';
import {createRepeatDetector} from './createRepeatDetector';

const CORNER_MARKS =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

const LiveCamera = ({hint, onCode, onError}) => {
  const {t} = useTranslation();
  const {ScannerView} = usePlatformServices();
  const {colors} = useTheme();
  const styles = useStyles(buildStyles);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [isRepeat] = useState(createRepeatDetector);

  const reportNewCode = text => {
    const code = normalizeCode(text);
    if (code && !isRepeat(code, getCurrentTime())) {
      reportUserActivity();
      onCode(code);
    }
  };

  return (
    <>
      <ScannerView
        isTorchOn={isTorchOn}
        onCode={reportNewCode}
        onError={onError}
      />
      <View style={styles.guide}>
        <View aria-hidden style={styles.frame}>
          <Svg style={styles.marks} viewBox="0 0 100 100">
            <Path
              d={CORNER_MARKS}
              fill="none"
              stroke={colors.onPhoto}
              strokeWidth={2}
              strokeLinecap="round"
            />
          </Svg>
        </View>
        <AppText
          variant="label"
          color="onPhoto"
          align="center"
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={styles.hint}>
          {hint}
        </AppText>
      </View>
      <View style={[styles.torch, isTorchOn && styles.activeTorch]}>
        <IconButton
          role="switch"
          aria-checked={isTorchOn}
          icon="flashlight"
          label={t('scanner.torch')}
          color={isTorchOn ? 'photoBackdrop' : 'onPhoto'}
          onPress={() => setIsTorchOn(!isTorchOn)}
        />
      </View>
    </>
  );
};

export default LiveCamera;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    // Touches reach the camera, which focuses on a tap and zooms on a pinch.
    guide: {
      flex: 1,
      alignItems: 'center',
      justifyContent: 'center',
      gap: GAP,
      padding: GUTTER,
      pointerEvents: 'none',
    },
    frame: {flexShrink: 1, width: '62%', height: '72%', maxHeight: 280},
    marks: {position: 'absolute', width: '100%', height: '100%'},
    hint: {
      paddingHorizontal: GAP,
      paddingVertical: 4,
      borderRadius: 16,
      backgroundColor: colors.scrim,
    },
    torch: {
      position: 'absolute',
      top: GAP,
      right: GAP,
      borderRadius: TOUCH_TARGET / 2,
      backgroundColor: colors.scrim,
    },
    activeTorch: {backgroundColor: colors.onPhoto},
  });
