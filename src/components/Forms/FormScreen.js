import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {FormikProvider} from 'formik';
import {useEffect, useEffectEvent, useRef} from 'react';
import {useTranslation} from 'react-i18next';
import ConfirmSheet from '@components/BottomSheets/ConfirmSheet';
import ActionButton from '@components/Buttons/ActionButton';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import {describeError} from '@utils/describeError';
import {useSheet} from '@utils/Hooks/useSheet';
import FooterError from './FooterError';
import FormScrollContent from './FormScrollContent';
import {useServerForm} from './useServerForm';

/**
 * A whole form screen: `FormField`s as children, one submit button, and a prompt before
 * edits are discarded. `onSaved(result)` runs after `onSubmit` resolves, and may navigate.
 */
const FormScreen = ({
  title,
  subtitle,
  headerActions,
  submitLabel,
  initialValues,
  schema,
  onSubmit,
  onSaved,
  children,
}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const form = useServerForm({initialValues, schema, onSubmit});
  const {isSaved, result, error} = form.status;
  const discardSheet = useSheet();
  const blockedActionRef = useRef(null);

  usePreventRemove(form.dirty && !isSaved, ({data}) => {
    blockedActionRef.current = data.action;
    discardSheet.openSheet();
  });

  // `onSaved` may navigate, so it must run after the render that disables the discard prompt.
  const reportSaved = useEffectEvent(() => onSaved?.(result));
  useEffect(() => {
    if (isSaved) {
      reportSaved();
    }
  }, [isSaved]);

  const invalidMessage =
    form.submitCount > 0 && !form.isValid && t('forms.invalid');
  const errorMessage = error ? describeError(error) : invalidMessage;

  return (
    <FormikProvider value={form}>
      <ScreenLayout
        header={
          <ScreenHeader
            title={title}
            subtitle={subtitle}
            actions={headerActions}
          />
        }
        footer={
          <>
            <FooterError message={errorMessage} />
            <ActionButton
              label={submitLabel}
              isLoading={form.isSubmitting}
              onPress={form.submitForm}
            />
          </>
        }>
        <FormScrollContent
          submitCount={form.submitCount}
          isSubmitting={form.isSubmitting}>
          {children}
        </FormScrollContent>
      </ScreenLayout>
      <ConfirmSheet
        {...discardSheet.props}
        isDestructive
        title={t('forms.discardTitle')}
        message={t('forms.discardMessage')}
        confirmLabel={t('forms.discard')}
        cancelLabel={t('forms.keepEditing')}
        onConfirmed={() => navigation.dispatch(blockedActionRef.current)}
      />
    </FormikProvider>
  );
};

export default FormScreen;
