import {useFormikContext} from 'formik';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import Banner from '@components/Banners/Banner';
import ActionButton from '@components/Buttons/ActionButton';
import {useFontScale} from '@components/Text/useFontScale';
import {
  INTEGER_INPUT,
  SIGNED_DECIMAL_INPUT,
} from '@components/TextInput/keyboards';
import {GAP} from '@constants/sizing';
import {usePlatformServices} from '@providers/RuntimeContext';
import {AppError} from '@utils/AppError';
import {describeError} from '@utils/describeError';
import {readPosition} from '@utils/readPosition';
import {defineCoordinate, defineInteger} from '@utils/validation';
import FormField from './FormField';

const MIN_COORDINATE_WIDTH = 120;
const ERRORS_FIXED_IN_SETTINGS = ['location_denied', 'location_approximate'];

export const EMPTY_GEOFENCE = {lat: '', lng: '', radiusM: '150'};

export const GEOFENCE_RULES = {
  lat: defineCoordinate(90),
  lng: defineCoordinate(180),
  radiusM: defineInteger(10, 50000),
};

/** A site's `lat`, `lng` and `radiusM` in the enclosing form. */
const GeofenceFields = ({namePrefix = ''}) => {
  const {t} = useTranslation();
  const platformServices = usePlatformServices();
  const {setFieldValue} = useFormikContext();
  const [{isLocating, accuracyM, error}, setReading] = useState({});
  const coordinateStyle = [
    styles.coordinate,
    {flexBasis: MIN_COORDINATE_WIDTH * useFontScale()},
  ];

  const fillFromPosition = async () => {
    setReading({isLocating: true});
    try {
      const position = await readPosition(platformServices);
      if (position.isApproximate) {
        throw new AppError(
          'location_approximate',
          `The position is approximate, with accuracyM ${position.accuracyM}.`,
        );
      }
      await setFieldValue(`${namePrefix}lat`, position.lat.toFixed(6));
      await setFieldValue(`${namePrefix}lng`, position.lng.toFixed(6));
      setReading({accuracyM: Math.round(position.accuracyM)});
    } catch (positionError) {
      setReading({error: positionError});
    }
  };

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: platformServices.permissions.openSettings,
  };

  return (
    <>
      <ActionButton
        variant="secondary"
        icon="crosshairs-gps"
        label={t('geofence.useMyLocation')}
        isLoading={isLocating}
        onPress={fillFromPosition}
      />
      {error && (
        <Banner
          isAnnounced
          tone="warning"
          message={describeError(error)}
          action={
            ERRORS_FIXED_IN_SETTINGS.includes(error.code) && settingsAction
          }
        />
      )}
      {accuracyM !== undefined && (
        <Banner
          isAnnounced
          tone="success"
          icon="map-marker-check-outline"
          message={t('geofence.located', {accuracyM})}
        />
      )}
      <View style={styles.row}>
        <FormField
          name={`${namePrefix}lat`}
          isRequired
          label={t('geofence.latitude')}
          style={coordinateStyle}
          {...SIGNED_DECIMAL_INPUT}
        />
        <FormField
          name={`${namePrefix}lng`}
          isRequired
          label={t('geofence.longitude')}
          style={coordinateStyle}
          {...SIGNED_DECIMAL_INPUT}
        />
      </View>
      <FormField
        name={`${namePrefix}radiusM`}
        isRequired
        label={t('geofence.radius')}
        hint={t('geofence.radiusHint')}
        suffix={t('geofence.metres')}
        {...INTEGER_INPUT}
      />
    </>
  );
};

export default GeofenceFields;

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: GAP},
  coordinate: {flexGrow: 1},
});
