import {yupToFormErrors} from 'formik';

/** Returns the messages of a yup `schema` by field name, for a form whose `values` are a stored draft. */
export const getFieldErrors = (schema, values) => {
  try {
    schema.validateSync(values, {abortEarly: false});
    return {};
  } catch (error) {
    if (error.name !== 'ValidationError') {
      throw error;
    }
    return yupToFormErrors(error);
  }
};
