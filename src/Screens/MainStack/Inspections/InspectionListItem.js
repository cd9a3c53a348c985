import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import UnsentBadge from '@components/Badges/UnsentBadge';
import RecordCard from '@components/Cards/RecordCard';
import Thumbnail from '@components/Media/Thumbnail';
import {useLookup} from '@providers/LookupProvider';
import {formatDateTime} from '@utils/dates';
import {useLocalRecord} from '@utils/Hooks/useLocalQuery';
import {joinDetails} from '@utils/text';
import OutcomeBadge from './OutcomeBadge';

/** An inspection in a list of several assets' checks. `onSelect` receives its id. */
const InspectionListItem = ({inspection, onSelect, ...cardProps}) => {
  const {t} = useTranslation();
  const {
    id,
    assetId,
    userId,
    locationVerified,
    submittedAt,
    isUnsent,
    flags = [],
  } = inspection;
  const asset = useLocalRecord('asset', assetId);
  const inspector = useLookup('user').byId[userId];
  const site = useLookup('site').byId[inspection.siteId ?? asset?.siteId];

  return (
    <RecordCard
      leading={<Thumbnail mediaKey={asset?.photoKeys[0]} size={72} />}
      title={asset?.name}
      subtitle={joinDetails(asset?.assetTag, inspector?.name)}
      badges={
        <>
          <OutcomeBadge inspection={inspection} />
          {!locationVerified && (
            <StatusBadge
              fill="due"
              icon="map-marker-alert-outline"
              label={t('inspectionReview.unverified')}
            />
          )}
          {flags.some(flag => flag !== 'location_unverified') && (
            <StatusBadge
              fill="due"
              icon="flag-outline"
              label={t('inspectionReview.flagged')}
            />
          )}
          {isUnsent && <UnsentBadge />}
        </>
      }
      note={formatDateTime(submittedAt, site?.timeZone)}
      onPress={() => onSelect(id)}
      {...cardProps}
    />
  );
};

export default memo(InspectionListItem);
