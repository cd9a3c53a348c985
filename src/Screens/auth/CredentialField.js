import {useSelector} from 'react-redux';
import FormField from '@components/Forms/FormField';
import {selectIsShared} from '@redux/Slices/sessionSlice';

const NO_AUTOFILL = {
  autoComplete: 'off',
  importantForAutofill: 'no',
  textContentType: 'none',
};

/** A field for an address or password. A shared device must not save one and offer it to the next user. */
const CredentialField = fieldProps => {
  const isShared = useSelector(selectIsShared);
  return <FormField {...fieldProps} {...(isShared && NO_AUTOFILL)} />;
};

export default CredentialField;
