import {useState} from 'react';

/** The open state of a sheet: `<OptionSheet {...sheet.props} />`. */
export const useSheet = () => {
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return {
    openSheet: () => setIsOpen(true),
    closeSheet,
    props: {isOpen, onClose: closeSheet},
  };
};

/** Like `useState`, but each opening of the sheet starts from `initialValue`, so a cancelled choice is gone. */
export const useSheetState = (isOpen, initialValue) => {
  const [value, setValue] = useState(initialValue);
  const [wasOpen, setWasOpen] = useState(isOpen);
  if (isOpen !== wasOpen) {
    setWasOpen(isOpen);
    if (isOpen) {
      setValue(initialValue);
    }
  }
  return [value, setValue];
};
