import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';

/** Says that `items` were scored Unserviceable and that nobody else knows. */
const UnreportedScoreBanner = ({items, onReport}) => {
  const {t} = useTranslation();
  return (
    <Banner
      tone="danger"
      title={t('loanFlow.unreportedTitle')}
      message={t('loanFlow.unreportedMessage', {
        names: items.map(item => item.asset.name).join(', '),
      })}
      action={{label: t('loanFlow.report'), onPress: onReport}}
    />
  );
};

export default UnreportedScoreBanner;
