import {getIn, useFormik} from 'formik';
import {useState} from 'react';
import {describeError} from '@utils/describeError';
import {selectChangedValues} from '@utils/formChanges';

/**
 * Formik with a yup `schema`. `onSubmit` receives the cast values, and those of them that the user changed.
 * If it rejects, the error appears under the fields that the server named, or else in `status.error`.
 * It resolves to false to leave the form unsaved, such as when the user cancels a confirmation.
 */
export const useServerForm = ({initialValues, schema, onSubmit}) => {
  // `initialValues` may follow other users' edits, which must not count as this user's changes.
  const [valuesAtMount] = useState(initialValues);

  const submitValues = values =>
    onSubmit(
      values,
      selectChangedValues(schema.cast(valuesAtMount, {assert: false}), values),
    );

  return useFormik({
    initialValues,
    initialStatus: {},
    validationSchema: schema,
    async onSubmit(values, {setFieldError, setStatus}) {
      setStatus({});
      try {
        const result = await submitValues(schema.cast(values));
        setStatus({isSaved: result !== false, result});
      } catch (error) {
        const fieldNames = Object.keys(error.fieldErrors ?? {}).filter(
          name => getIn(values, name) !== undefined,
        );
        fieldNames.forEach(name => setFieldError(name, describeError(error)));
        setStatus({error: fieldNames.length === 0 ? error : undefined});
      }
    },
  });
};
