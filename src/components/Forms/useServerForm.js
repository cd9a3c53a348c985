import {getIn, useFormik} from 'formik';
import {useRef, useState} from 'react';
import {isRefusal} from '@sync/requestErrors';
import {describeError} from '@utils/describeError';
import {selectCorrections} from '@utils/formChanges';

/**
 * Formik with a yup `schema`. `onSubmit` receives the cast values, those of them that the user changed, and the
 * versions that they were compared with: the initial values, and each submission whose response was lost.
 * If it rejects, the error appears under the fields that the server named, or else in `status.error`.
 * It resolves to false to leave the form unsaved, such as when the user cancels a confirmation.
 */
export const useServerForm = ({initialValues, schema, onSubmit}) => {
  // `initialValues` may follow other users' edits, which must not count as this user's changes.
  const [valuesAtMount] = useState(initialValues);
  const unansweredSubmissionsRef = useRef([]);

  const submitValues = async values => {
    const earlierVersions = [
      schema.cast(valuesAtMount, {assert: false}),
      ...unansweredSubmissionsRef.current,
    ];
    const changes = selectCorrections(earlierVersions, values);
    try {
      return await onSubmit(values, changes, earlierVersions);
    } catch (error) {
      if (!isRefusal(error)) {
        unansweredSubmissionsRef.current.push(values);
      }
      throw error;
    }
  };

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
