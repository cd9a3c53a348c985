import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import ScrollContent from '@components/Layout/ScrollContent';
import AppText from '@components/Text/AppText';
import {GAP} from '@constants/sizing';
import {MAX_HEADER_FONT_SCALE} from '@constants/typography';
import {PIN_LENGTH} from '@domain/pins';
import {useAnnouncement} from '@utils/Hooks/useAnnouncement';
import PinDots from './PinDots';
import PinKeys from './PinKeys';
import UserPrompt from './UserPrompt';

/**
 * The body of a screen that takes a PIN. The last digit calls `onSubmit(pin)`, and the pad empties when that resolves.
 * @param [props.error] replaces `hint` until the next digit
 * @param props.children a link under the keys
 */
const PinPad = ({user, message, hint, error, onSubmit, children}) => {
  const [pin, setPin] = useState('');
  const isSubmitting = pin.length === PIN_LENGTH;
  const shownError = pin === '' ? error : null;
  useAnnouncement(pin === '' && (error || message));

  const changePin = async newPin => {
    if (isSubmitting) {
      return;
    }
    setPin(newPin);
    if (newPin.length === PIN_LENGTH) {
      await onSubmit(newPin);
      setPin('');
    }
  };

  return (
    <ScrollContent>
      <View style={styles.column}>
        <UserPrompt user={user} message={message} />
        <View style={styles.status}>
          <PinDots digitCount={pin.length} isInvalid={Boolean(shownError)} />
          <AppText
            variant="secondary"
            color={shownError ? 'danger' : undefined}
            align="center"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
            {shownError || hint}
          </AppText>
        </View>
        <PinKeys
          onDigit={digit => changePin(pin + digit)}
          onDelete={() => changePin(pin.slice(0, -1))}
        />
        {children}
      </View>
    </ScrollContent>
  );
};

export default PinPad;

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 8,
    width: '100%',
    maxWidth: 400,
  },
  // Two lines are reserved, so that the keys do not move under the finger when a message changes.
  status: {gap: 8, minHeight: 80, paddingTop: GAP},
});
