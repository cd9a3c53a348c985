import {useTranslation} from 'react-i18next';
import Banner from './Banner';

const DoNotUseBanner = ({message, action}) => {
  const {t} = useTranslation();
  return (
    <Banner
      tone="danger"
      icon="cancel"
      title={t('assetBanner.doNotUse')}
      message={message}
      action={action}
    />
  );
};

export default DoNotUseBanner;
