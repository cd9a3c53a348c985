import {useTranslation} from 'react-i18next';
import FormField from './FormField';

/** The form's `name`, `company` and `phone`. `children` follow the name. */
const UserDetailsFields = ({children}) => {
  const {t} = useTranslation();
  return (
    <>
      <FormField
        name="name"
        isRequired
        label={t('personForm.name')}
        autoCapitalize="words"
        autoCorrect={false}
      />
      {children}
      <FormField
        name="company"
        label={t('borrower.company')}
        autoCapitalize="words"
      />
      <FormField
        name="phone"
        label={t('borrower.phone')}
        hint={t('borrower.phoneHint')}
        keyboardType="phone-pad"
        autoComplete="off"
      />
    </>
  );
};

export default UserDetailsFields;
