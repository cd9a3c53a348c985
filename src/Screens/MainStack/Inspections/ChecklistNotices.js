import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import {formatDay, formatTime} from '@utils/dates';
import {hasSubmittedBlock} from '@utils/describeAssetState';

/** Says that the asset is out of service, and when a resumed check was started. */
const ChecklistNotices = ({asset, isResumed, startedAt, timeZone}) => {
  const {t} = useTranslation();
  return (
    <>
      {hasSubmittedBlock(asset) && (
        <DoNotUseBanner
          message={t('runInspection.outOfService', {assetTag: asset.assetTag})}
        />
      )}
      {isResumed && (
        <Banner
          icon="history"
          message={t('runInspection.resumed', {
            day: formatDay(startedAt, timeZone),
            time: formatTime(startedAt, timeZone),
          })}
        />
      )}
    </>
  );
};

export default ChecklistNotices;
