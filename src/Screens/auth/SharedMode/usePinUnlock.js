import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSessionManager} from '@providers/RuntimeContext';
import {describeError} from '@utils/describeError';
import {useThrowInRender} from '@utils/Hooks/useThrowInRender';

/** `remainingCount` is the number of attempts left, and undefined until it has been read. */
export const usePinUnlock = userId => {
  const {t} = useTranslation();
  const {getRemainingPinAttemptCount, unlockWithPin} = useSessionManager();
  const throwInRender = useThrowInRender();
  const [status, setStatus] = useState({});

  useEffect(() => {
    getRemainingPinAttemptCount(userId).then(
      remainingCount => setStatus({remainingCount}),
      throwInRender,
    );
  }, [getRemainingPinAttemptCount, throwInRender, userId]);

  const reportFailure = async error => {
    const remainingCount = await getRemainingPinAttemptCount(userId);
    setStatus({
      remainingCount,
      errorMessage:
        error.code === 'incorrect_pin'
          ? t('pin.incorrect', {count: remainingCount})
          : describeError(error),
    });
  };

  return {
    ...status,
    submitPin: pin => unlockWithPin(pin, {userId}).catch(reportFailure),
  };
};
