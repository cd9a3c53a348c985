import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import {formatDate} from '@utils/dates';

/** For an unresolved issue that has a `fixBy` date. */
const TimedDefectBanner = ({issue: {fixBy, isBlocking}}) => {
  const {t} = useTranslation();
  const date = formatDate(fixBy);
  return isBlocking ? (
    <DoNotUseBanner message={t('defects.overdue', {date})} />
  ) : (
    <Banner
      tone="warning"
      icon="clock-alert-outline"
      title={t('defects.fixByDate', {date})}
      message={t('defects.dueHint')}
    />
  );
};

export default TimedDefectBanner;
