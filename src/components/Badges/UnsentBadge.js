import {useTranslation} from 'react-i18next';
import StatusBadge from './StatusBadge';

const UnsentBadge = () => {
  const {t} = useTranslation();
  return (
    <StatusBadge
      fill="due"
      icon="cloud-upload-outline"
      label={t('common.notSent')}
    />
  );
};

export default UnsentBadge;
