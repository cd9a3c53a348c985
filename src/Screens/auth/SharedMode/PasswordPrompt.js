import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {object} from 'yup';
import {useServerForm} from '@components/Forms/useServerForm';
import ScrollContent from '@components/Layout/ScrollContent';
import {CURRENT_PASSWORD_INPUT} from '@components/TextInput/keyboards';
import {GAP} from '@constants/sizing';
import {definePassword} from '@utils/validation';
import AuthForm from '../AuthForm';
import CredentialField from '../CredentialField';
import {useUnmountSignal} from '../useUnmountSignal';
import UserPrompt from './UserPrompt';

const SCHEMA = object({password: definePassword()});

/**
 * The body of a screen that takes the password of `user`.
 * @param props.onSubmit receives `(password, {signal})`, and `signal` aborts when the screen closes
 * @param [props.option] a row between the field and the button
 * @param props.children links under the form
 */
const PasswordPrompt = ({user, message, option, onSubmit, children}) => {
  const {t} = useTranslation();
  const getSignal = useUnmountSignal();
  const form = useServerForm({
    initialValues: {password: ''},
    schema: SCHEMA,
    onSubmit: ({password}) => onSubmit(password, {signal: getSignal()}),
  });

  return (
    <ScrollContent>
      <View style={styles.column}>
        <UserPrompt user={user} message={message} />
        <AuthForm form={form} submitLabel={t('common.continue')}>
          <CredentialField
            name="password"
            label={t('signIn.password')}
            {...CURRENT_PASSWORD_INPUT}
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
          />
          {option}
        </AuthForm>
        <View>{children}</View>
      </View>
    </ScrollContent>
  );
};

export default PasswordPrompt;

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: 16,
    width: '100%',
    maxWidth: 440,
    paddingTop: GAP,
  },
});
