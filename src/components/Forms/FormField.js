import {useField, useFormikContext} from 'formik';
import TextField from '@components/TextInput/TextField';

/**
 * Connects a field component to the enclosing Formik form by `name`.
 * `as` is `TextField` or any component that takes `{value, onChange, error}`.
 */
const FormField = ({name, as: Field = TextField, ...fieldProps}) => {
  const {submitCount} = useFormikContext();
  const [{value}, {error}, {setValue}] = useField(name);
  const changeProp = Field === TextField ? 'onChangeText' : 'onChange';
  const changeProps = {[changeProp]: newValue => setValue(newValue)};

  return (
    <Field
      {...fieldProps}
      {...changeProps}
      value={value}
      error={submitCount > 0 ? error : undefined}
    />
  );
};

export default FormField;
