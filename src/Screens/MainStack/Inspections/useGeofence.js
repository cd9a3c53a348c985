import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {usePlatformServices} from '@providers/RuntimeContext';
import {computeDistanceM, isLocationVerified} from '@domain/inspectionRules';
import {readPosition} from '@utils/readPosition';

const OUTCOMES_BY_ERROR_CODE = {
  location_denied: 'denied',
  location_timeout: 'timeout',
};

const classifyReading = (reading, site) => {
  if (!reading) {
    return 'locating';
  }
  const {position, error} = reading;
  if (error) {
    return OUTCOMES_BY_ERROR_CODE[error.code] ?? 'unavailable';
  }
  if (position.isMocked) {
    return 'mocked';
  }
  if (isLocationVerified(position, site)) {
    return 'verified';
  }
  return computeDistanceM(position, site) > site.radiusM
    ? 'outside'
    : 'inaccurate';
};

/**
 * Reads the position once and compares it with the site's geofence. It is not kept in
 * the draft, so a resumed check is verified where it is finished.
 * `reason` is `typedReason`, or else a pre-filled one where the device explains the outcome.
 */
export const useGeofence = (site, typedReason) => {
  const {t} = useTranslation();
  const platformServices = usePlatformServices();
  const [reading, setReading] = useState(null);

  const locateDevice = useCallback(() => {
    setReading(null);
    readPosition(platformServices).then(
      position => setReading({position}),
      error => setReading({error}),
    );
  }, [platformServices]);
  useEffect(locateDevice, [locateDevice]);

  const outcome = classifyReading(reading, site);
  const isVerified = outcome === 'verified';
  const reason = typedReason ?? t(`siteCheck.reasons.${outcome}`, '');
  return {
    outcome,
    position: reading?.position ?? null,
    isVerified,
    reason,
    isComplete: isVerified || (outcome !== 'locating' && reason.trim() !== ''),
    locateDevice,
  };
};
