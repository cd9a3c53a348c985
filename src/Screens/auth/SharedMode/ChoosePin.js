import {useTranslation} from 'react-i18next';
import ScreenLayout from '@components/Layout/ScreenLayout';
import {useSessionManager} from '@providers/RuntimeContext';
import AuthLink from '../AuthLink';
import PinChooser from './PinChooser';
import SharedModeHeader from './SharedModeHeader';

const ChoosePin = ({user}) => {
  const {t} = useTranslation();
  const {switchUser} = useSessionManager();
  return (
    <ScreenLayout header={<SharedModeHeader leading="none" />}>
      <PinChooser user={user}>
        <AuthLink label={t('sharedMode.switchUser')} onPress={switchUser} />
      </PinChooser>
    </ScreenLayout>
  );
};

export default ChoosePin;
