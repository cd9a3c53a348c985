import {FormikProvider} from 'formik';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import {describeError} from '@utils/describeError';

/** A card with the fields of a `useServerForm` form, its error and its submit button. */
const AuthForm = ({form, submitLabel, children}) => (
  <FormikProvider value={form}>
    <Card>
      {children}
      {form.status.error && (
        <Banner tone="danger" message={describeError(form.status.error)} />
      )}
      <ActionButton
        label={submitLabel}
        isLoading={form.isSubmitting}
        onPress={form.submitForm}
      />
    </Card>
  </FormikProvider>
);

export default AuthForm;
