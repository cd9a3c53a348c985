import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import TextField from '@components/TextInput/TextField';
import {useRestorableState} from '@utils/Hooks/useRestorableState';
import ConfirmSheet from './ConfirmSheet';

/** A confirmation that needs a note. The text is kept if the sheet is closed without saving. */
const NoteSheet = ({label, onSubmit, children, ...confirmSheetProps}) => {
  const {t} = useTranslation();
  const [text, setText] = useRestorableState(`note:${label}`, '');
  const [hasAttempted, setHasAttempted] = useState(false);
  const note = text.trim();

  const submitNote = async () => {
    setHasAttempted(!note);
    if (!note) {
      return false;
    }
    await onSubmit(note);
    setText('');
    return true;
  };

  return (
    <ConfirmSheet {...confirmSheetProps} onConfirm={submitNote}>
      <TextField
        label={label}
        isRequired
        multiline
        value={text}
        onChangeText={setText}
        error={hasAttempted && !note && t('validation.required')}
      />
      {children}
    </ConfirmSheet>
  );
};

export default NoteSheet;
