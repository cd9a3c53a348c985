import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import {computeDistanceM} from '@domain/geofence';
import {usePlatformServices} from '@providers/RuntimeContext';
import {formatDistance} from '@utils/numbers';
import LocationReasonField from './LocationReasonField';

const OUTCOMES_FIXED_IN_SETTINGS = ['denied', 'approximate'];

/** @param props.geofence the result of `useGeofence` */
const GeofenceCard = ({site, geofence, showsErrors}) => {
  const {t} = useTranslation();
  const {permissions} = usePlatformServices();
  const {outcome, position, reason, isComplete, isFinal} = geofence;
  const message = t(`geofence.outcomes.${outcome}`, {
    context: isFinal ? 'final' : undefined,
    site: site.name,
    distance: position && formatDistance(computeDistanceM(position, site)),
    accuracy: position && formatDistance(position.accuracyM),
  });

  if (outcome === 'locating' && !showsErrors) {
    return <Banner icon="crosshairs-gps" message={t('geofence.locating')} />;
  }
  if (outcome === 'verified') {
    return geofence.isNextAnswerFinal ? (
      <Banner
        tone="warning"
        icon="map-marker-alert-outline"
        message={t('geofence.leftSite', {site: site.name})}
      />
    ) : (
      <Banner
        tone="success"
        icon="map-marker-check-outline"
        message={message}
      />
    );
  }
  return (
    <Card>
      <Banner
        tone="warning"
        icon="map-marker-alert-outline"
        title={t('geofence.unverified')}
        message={message}
        action={
          OUTCOMES_FIXED_IN_SETTINGS.includes(outcome) && {
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }
        }
      />
      <LocationReasonField
        outcome={outcome}
        value={reason}
        error={
          showsErrors && !isComplete && t('errors.location_reason_required')
        }
        onChange={geofence.changeReason}
      />
      {!isFinal && (
        <ActionButton
          variant="secondary"
          icon="crosshairs-gps"
          label={t('geofence.retry')}
          isLoading={geofence.isLocating}
          onPress={geofence.requestReading}
        />
      )}
    </Card>
  );
};

export default GeofenceCard;
