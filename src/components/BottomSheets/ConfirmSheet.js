import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import ActionButton from '@components/Buttons/ActionButton';
import FooterError from '@components/Forms/FooterError';
import AppText from '@components/Text/AppText';
import {describeError} from '@utils/describeError';
import Sheet from './Sheet';

/**
 * Stays open and shows the error above its buttons if `onConfirm` rejects.
 * @param [props.onConfirm] may be async; resolving to false keeps the sheet open
 * @param [props.onConfirmed] runs after the sheet has closed, for example to navigate
 */
const ConfirmSheet = ({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  onConfirmed,
  onClose,
  children,
  ...sheetProps
}) => {
  const {t} = useTranslation();
  const [{isRunning, error}, setRequest] = useState({});
  const isConfirmedRef = useRef(false);

  const confirmAction = async () => {
    setRequest({isRunning: true});
    try {
      isConfirmedRef.current = (await onConfirm?.()) !== false;
      setRequest({});
      if (isConfirmedRef.current) {
        onClose();
      }
    } catch (confirmError) {
      setRequest({error: confirmError});
    }
  };

  const closeUnlessRunning = () => {
    if (!isRunning) {
      onClose();
    }
  };

  const handleDismiss = () => {
    setRequest({});
    if (isConfirmedRef.current) {
      isConfirmedRef.current = false;
      onConfirmed?.();
    }
  };

  return (
    <Sheet
      {...sheetProps}
      onClose={closeUnlessRunning}
      onDismiss={handleDismiss}
      footer={
        <>
          <FooterError message={error && describeError(error)} />
          <ActionButton
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            isLoading={isRunning}
            onPress={confirmAction}
          />
          <ActionButton
            label={cancelLabel ?? t('common.cancel')}
            variant="secondary"
            onPress={closeUnlessRunning}
          />
        </>
      }>
      {Boolean(message) && <AppText color="secondaryText">{message}</AppText>}
      {children}
    </Sheet>
  );
};

export default ConfirmSheet;
