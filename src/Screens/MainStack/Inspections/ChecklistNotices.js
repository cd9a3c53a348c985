import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import DoNotUseBanner from '@components/Banners/DoNotUseBanner';
import {hasSubmittedBlock} from '@domain/restrictions';
import {formatDay, formatTime} from '@utils/dates';
import {useRestrictions} from '@utils/Hooks/useRestrictions';

/** Says that the asset is blocked, and why a draft was restarted or when a resumed one was started. */
const ChecklistNotices = ({asset, draft, isResumed, timeZone}) => {
  const {t} = useTranslation();
  const {restrictions} = useRestrictions(asset);
  const {assetTag} = asset;
  const {restartReason, startedAt} = draft;
  return (
    <>
      {hasSubmittedBlock(restrictions) && (
        <DoNotUseBanner message={t('runInspection.outOfService', {assetTag})} />
      )}
      {restartReason && (
        <Banner
          tone="warning"
          icon="history"
          isAnnounced
          title={t('runInspection.restarted.title')}
          message={t(`runInspection.restarted.${restartReason}`, {assetTag})}
        />
      )}
      {isResumed && !restartReason && (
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
