import {useTranslation} from 'react-i18next';
import Banner from './Banner';

const DoNotUseBanner = ({message, action, secondaryAction}) => {
  const {t} = useTranslation();
  return (
    <Banner
      tone="danger"
      icon="cancel"
      title={t('readiness.blocked')}
      message={message}
      action={action}
      secondaryAction={secondaryAction}
    />
  );
};

export default DoNotUseBanner;
