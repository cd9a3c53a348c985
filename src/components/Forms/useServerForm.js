import {getIn, useFormik} from 'formik';
import {describeError} from '@utils/describeError';

/**
 * Formik with a yup `schema`. `onSubmit` receives the cast values. If it rejects, the
 * error appears under the fields that the server named, or else in `status.error`.
 * It resolves to false to leave the form unsaved, such as when the user cancels a confirmation.
 */
export const useServerForm = ({initialValues, schema, onSubmit}) =>
  useFormik({
    initialValues,
    initialStatus: {},
    validationSchema: schema,
    async onSubmit(values, {setFieldError, setStatus}) {
      setStatus({});
      try {
        const result = await onSubmit(schema.cast(values));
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
