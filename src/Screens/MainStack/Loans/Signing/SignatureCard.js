import {useContext, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import LinkButton from '@components/Buttons/LinkButton';
import Card from '@components/Cards/Card';
import {FormScrollContext} from '@components/Forms/FormScrollContext';
import AppText from '@components/Text/AppText';
import {
  CARD_PADDING,
  CONTROL_RADIUS,
  GUTTER,
  READABLE_WIDTH,
} from '@constants/sizing';
import {usePlatformServices} from '@providers/RuntimeContext';
import {useStyles, useTheme} from '@providers/ThemeProvider';
import BorrowerPrivacyNotice from '../Borrowers/BorrowerPrivacyNotice';

const PAD_HEIGHT = 180;

/** The last card of its step. Each increase of `submitCount` scrolls to it, and a new `contentKey` clears it. */
const SignatureCard = ({
  contentKey,
  signerId,
  title,
  statement,
  submitCount,
  onChange,
  onDrawingChange,
}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const styles = useStyles(buildStyles);
  const {SignaturePad} = usePlatformServices();
  const {width, height} = useWindowDimensions();
  const {scrollToEnd} = useContext(FormScrollContext);
  const [clearCount, setClearCount] = useState(0);
  // The width is the same in both orientations, so a rotation cannot crop the strokes.
  const maxWidth =
    Math.min(width, height, READABLE_WIDTH) - 2 * (GUTTER + CARD_PADDING);

  useEffect(() => {
    if (submitCount > 0) {
      scrollToEnd();
    }
  }, [submitCount, scrollToEnd]);

  const clearPad = () => {
    setClearCount(clearCount + 1);
    onChange(null);
  };

  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.heading}>
          <AppText variant="cardTitle" role="heading" style={styles.title}>
            {title}
          </AppText>
          <LinkButton label={t('signature.clear')} onPress={clearPad} />
        </View>
        <AppText variant="secondary" color="text">
          {statement}
        </AppText>
      </View>
      <View
        role="group"
        aria-label={t('signature.pad')}
        style={[styles.pad, {maxWidth}]}
        onTouchStart={() => onDrawingChange(true)}
        onTouchEnd={() => onDrawingChange(false)}
        onTouchCancel={() => onDrawingChange(false)}>
        <SignaturePad
          key={`${clearCount}:${contentKey}`}
          inkColor={colors.signatureInk}
          backgroundColor={colors.signatureBackground}
          onChange={onChange}
        />
        <View style={styles.baseline} />
      </View>
      <BorrowerPrivacyNotice signerId={signerId} />
    </Card>
  );
};

export default SignatureCard;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    card: {paddingTop: 2},
    heading: {flexDirection: 'row', alignItems: 'center'},
    title: {flex: 1, paddingVertical: 8},
    pad: {
      alignSelf: 'center',
      width: '100%',
      height: PAD_HEIGHT,
      overflow: 'hidden',
      borderWidth: 1,
      borderStyle: 'dashed',
      borderColor: colors.fieldBorder,
      borderRadius: CONTROL_RADIUS,
      backgroundColor: colors.signatureBackground,
    },
    baseline: {
      position: 'absolute',
      right: 26,
      bottom: 42,
      left: 26,
      height: 1,
      opacity: 0.2,
      backgroundColor: colors.signatureInk,
      pointerEvents: 'none',
    },
  });
