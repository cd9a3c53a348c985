import {useEffect, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, Platform, ScrollView, StyleSheet, View} from 'react-native';
import RBSheet from 'react-native-raw-bottom-sheet';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import IconButton from '@components/Buttons/IconButton';
import {ActionBarContext} from '@components/Layout/ActionBar';
import AppText from '@components/Text/AppText';
import {GAP, GUTTER, READABLE_WIDTH} from '@constants/sizing';
import {useIsLocked} from '@providers/LockContext';
import {useStyles} from '@providers/ThemeProvider';
import {useIsTablet} from '@utils/Hooks/useIsTablet';

/**
 * A bottom sheet as tall as its content.
 * @param [props.onDismiss] called once the sheet has left the screen; iOS cannot present
 *   a picker or another sheet before that
 * @param [props.isScrollable] false if `children` is itself a list
 */
const Sheet = ({
  isOpen,
  onClose,
  onDismiss,
  title,
  footer,
  isScrollable = true,
  children,
}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  const insets = useSafeAreaInsets();
  const isLocked = useIsLocked();
  const isTablet = useIsTablet();
  const wasOpenRef = useRef(false);

  useEffect(() => {
    if (isOpen && !wasOpenRef.current) {
      Keyboard.dismiss();
    }
    // Modal calls onDismiss on every platform except Android.
    if (!isOpen && wasOpenRef.current && Platform.OS === 'android') {
      onDismiss?.();
    }
    wasOpenRef.current = isOpen;
  }, [isOpen, onDismiss]);

  return (
    <RBSheet
      closeDuration={0}
      onClose={onClose}
      customStyles={{
        wrapper: styles.scrim,
        container: [
          styles.sheet,
          {paddingBottom: Math.max(insets.bottom, GUTTER)},
        ],
      }}
      customAvoidingViewProps={{behavior: 'padding'}}
      customModalProps={{
        visible: isOpen && !isLocked,
        animationType: 'fade',
        statusBarTranslucent: true,
        supportedOrientations: ['portrait', 'landscape'],
        'aria-label': title,
        onRequestClose: onClose,
        onDismiss: isOpen ? undefined : onDismiss,
      }}>
      <View style={styles.heading}>
        <AppText variant="section" role="heading" style={styles.title}>
          {title}
        </AppText>
        <IconButton
          icon="close"
          size={24}
          color="secondaryText"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}>
          {children}
        </ScrollView>
      ) : (
        <View style={[styles.content, styles.listContent]}>{children}</View>
      )}
      {footer && (
        <View style={[styles.footer, isTablet && styles.footerRow]}>
          <ActionBarContext value={isTablet}>{footer}</ActionBarContext>
        </View>
      )}
    </RBSheet>
  );
};

export default Sheet;

const buildStyles = ({colors}) =>
  StyleSheet.create({
    scrim: {backgroundColor: colors.scrim},
    sheet: {
      flexShrink: 1,
      alignSelf: 'center',
      height: 'auto',
      maxHeight: '88%',
      maxWidth: READABLE_WIDTH,
      borderTopLeftRadius: 20,
      borderTopRightRadius: 20,
      backgroundColor: colors.card,
    },
    heading: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingLeft: GUTTER,
      paddingRight: 4,
      paddingTop: 8,
    },
    title: {flex: 1, paddingVertical: 8},
    content: {gap: GAP, paddingHorizontal: GUTTER},
    listContent: {flexShrink: 1},
    footer: {gap: 10, paddingHorizontal: GUTTER, paddingTop: 16},
    footerRow: {
      flexDirection: 'row-reverse',
      flexWrap: 'wrap',
      columnGap: GUTTER,
    },
  });
