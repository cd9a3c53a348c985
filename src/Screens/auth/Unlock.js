import {useEffect, useEffectEvent, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {object} from 'yup';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import FormField from '@components/Forms/FormField';
import {useServerForm} from '@components/Forms/useServerForm';
import {CURRENT_PASSWORD_INPUT} from '@components/TextInput/keyboards';
import {useSessionManager} from '@providers/RuntimeContext';
import {useSheet} from '@utils/Hooks/useSheet';
import {useThrowInRender} from '@utils/Hooks/useThrowInRender';
import {definePassword} from '@utils/validation';
import AuthForm from './AuthForm';
import AuthLayout from './AuthLayout';
import AuthLink from './AuthLink';
import SignOutSheet from './SignOutSheet';
import {useBiometricSensor} from './useBiometricSensor';

const SCHEMA = object({password: definePassword()});
const RETRYABLE_OUTCOMES = ['cancelled', 'failed'];

const Unlock = () => {
  const {t} = useTranslation();
  const {unlockWithBiometrics, unlockWithPassword} = useSessionManager();
  const {name, icon} = useBiometricSensor();
  const signOutSheet = useSheet();
  const throwInRender = useThrowInRender();
  const [outcome, setOutcome] = useState(null);
  const form = useServerForm({
    initialValues: {password: ''},
    schema: SCHEMA,
    onSubmit: ({password}) => unlockWithPassword(password),
  });

  const showPrompt = () => {
    Keyboard.dismiss();
    unlockWithBiometrics({
      message: t('unlock.prompt'),
      cancelLabel: t('unlock.usePassword'),
    }).then(setOutcome, throwInRender);
  };

  const showFirstPrompt = useEffectEvent(showPrompt);
  useEffect(() => {
    showFirstPrompt();
  }, []);

  if (outcome === null || outcome === 'succeeded') {
    return (
      <AuthLayout
        title={t('unlock.title')}
        message={t('unlock.waiting', {name})}>
        {/* Android drops a prompt without an answer if the activity has just stopped. */}
        <AuthLink
          label={t('unlock.usePassword')}
          onPress={() => setOutcome('cancelled')}
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('unlock.title')} message={t('unlock.message')}>
      {outcome !== 'cancelled' && (
        <Banner
          isAnnounced
          tone="warning"
          message={t(`biometrics.problems.${outcome}`)}
        />
      )}
      <AuthForm form={form} submitLabel={t('unlock.submit')}>
        <FormField
          name="password"
          label={t('signIn.password')}
          {...CURRENT_PASSWORD_INPUT}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </AuthForm>
      {RETRYABLE_OUTCOMES.includes(outcome) && (
        <ActionButton
          variant="secondary"
          icon={icon}
          label={t('biometrics.use', {name})}
          onPress={showPrompt}
        />
      )}
      <AuthLink
        label={t('unlock.switchUser')}
        onPress={signOutSheet.openSheet}
      />
      <SignOutSheet {...signOutSheet.props} />
    </AuthLayout>
  );
};

export default Unlock;
