import {useTranslation} from 'react-i18next';
import StatusBadge from '@components/Badges/StatusBadge';
import UnsentBadge from '@components/Badges/UnsentBadge';
import {removeImpliedFlags} from '@domain/inspectionOutcome';
import OutcomeBadge from './OutcomeBadge';

// The outcome badge and the location badge already show these.
const SHOWN_FLAGS = [
  'location_unverified',
  'nothing_inspected',
  'critical_items_skipped',
];

/** The outcome, then each reason to look at the inspection more closely. */
const InspectionBadges = ({inspection}) => {
  const {t} = useTranslation();
  const {locationVerified, isUnsent, flags} = inspection;
  return (
    <>
      <OutcomeBadge inspection={inspection} />
      {!locationVerified && (
        <StatusBadge
          fill="due"
          icon="map-marker-alert-outline"
          label={t('inspectionReview.unverified')}
        />
      )}
      {removeImpliedFlags(flags).some(flag => !SHOWN_FLAGS.includes(flag)) && (
        <StatusBadge
          fill="due"
          icon="flag-outline"
          label={t('inspectionReview.flagged')}
        />
      )}
      {isUnsent && <UnsentBadge />}
    </>
  );
};

export default InspectionBadges;
