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
