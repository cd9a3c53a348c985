import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import LinkButton from './LinkButton';
import {ROUTES} from '@constants/routeNames';

/** @param {'assets' | 'shifts'} props.kind */
const ImportLink = ({kind}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkButton
      label={t('imports.link')}
      onPress={() => navigation.navigate(ROUTES.IMPORT_FILE, {kind})}
    />
  );
};

export default ImportLink;
