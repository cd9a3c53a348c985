import {useTranslation} from 'react-i18next';
import IconButton from './IconButton';

const MoreActionsButton = ({label, onPress}) => {
  const {t} = useTranslation();
  return (
    <IconButton
      icon="dots-vertical"
      size={24}
      label={label ?? t('common.moreActions')}
      onPress={onPress}
    />
  );
};

export default MoreActionsButton;
