import {useTranslation} from 'react-i18next';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import Card from '@components/Cards/Card';
import TextField from '@components/TextInput/TextField';
import {usePlatformServices} from '@providers/RuntimeContext';
import {computeDistanceM} from '@domain/inspectionRules';
import {formatDistance} from '@utils/numbers';

const GeofenceCard = ({site, siteCheck, showsErrors, onReasonChange}) => {
  const {t} = useTranslation();
  const {permissions} = usePlatformServices();
  const {outcome, position, reason, isComplete, locateDevice} = siteCheck;
  const message = t(`siteCheck.outcomes.${outcome}`, {
    site: site.name,
    distance: position && formatDistance(computeDistanceM(position, site)),
    accuracy: position && formatDistance(position.accuracyM),
  });

  if (outcome === 'locating') {
    return <Banner icon="crosshairs-gps" message={message} />;
  }
  if (outcome === 'verified') {
    return (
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
        title={t('siteCheck.unverified')}
        message={message}
        action={
          outcome === 'denied' && {
            label: t('common.openSettings'),
            onPress: permissions.openSettings,
          }
        }
      />
      <TextField
        label={t('siteCheck.reason')}
        isRequired
        hint={t('siteCheck.reasonHint')}
        value={reason}
        error={
          showsErrors && !isComplete && t('errors.location_reason_required')
        }
        onChangeText={onReasonChange}
      />
      <ActionButton
        variant="secondary"
        icon="crosshairs-gps"
        label={t('siteCheck.retry')}
        onPress={locateDevice}
      />
    </Card>
  );
};

export default GeofenceCard;
