import {useTranslation} from 'react-i18next';
import {useCloseForm} from '@components/Forms/useCloseForm';
import ScreenHeader from '@components/Header/ScreenHeader';
import ScreenLayout from '@components/Layout/ScreenLayout';
import {useCurrentUser} from '@providers/AccountContext';
import PinChooser from '@screens/auth/SharedMode/PinChooser';

const PinForm = () => {
  const {t} = useTranslation();
  const user = useCurrentUser();
  const closeForm = useCloseForm();
  return (
    <ScreenLayout header={<ScreenHeader title={t('pin.change')} />}>
      <PinChooser user={user} onSaved={() => closeForm(t('pin.changed'))} />
    </ScreenLayout>
  );
};

export default PinForm;
