import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {isObviousPin} from '@domain/pins';
import {useSessionManager} from '@providers/RuntimeContext';
import {describeError} from '@utils/describeError';
import PinPad from './PinPad';

/** Takes a new PIN twice and saves it. */
const PinChooser = ({user, onSaved, children}) => {
  const {t} = useTranslation();
  const {savePin} = useSessionManager();
  const [{firstPin, error}, setStep] = useState({});

  const choosePin = pin =>
    setStep(
      isObviousPin(pin) ? {error: t('errors.pin_obvious')} : {firstPin: pin},
    );

  const confirmPin = pin =>
    pin === firstPin
      ? savePin(pin).then(onSaved, saveError =>
          setStep({error: describeError(saveError)}),
        )
      : setStep({error: t('pin.mismatch')});

  return (
    <PinPad
      user={user}
      message={t(firstPin ? 'pin.confirm' : 'pin.choose')}
      hint={t('pin.chooseHint')}
      error={error}
      onSubmit={firstPin ? confirmPin : choosePin}>
      {children}
    </PinPad>
  );
};

export default PinChooser;
