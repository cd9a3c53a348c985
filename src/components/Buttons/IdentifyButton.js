import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '@constants/routeNames';
import FloatingButton from './FloatingButton';
import IconButton from './IconButton';

const IdentifyButton = ({isInHeader = false}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const buttonProps = {
    icon: 'camera-outline',
    label: t('common.identify'),
    onPress: () => navigation.navigate(ROUTES.IDENTIFY_ASSET),
  };
  return isInHeader ? (
    <IconButton {...buttonProps} color="link" />
  ) : (
    <FloatingButton {...buttonProps} />
  );
};

export default IdentifyButton;
