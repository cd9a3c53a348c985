import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import SectionCard from '@components/Cards/SectionCard';
import SwitchRow from '@components/Forms/SwitchRow';
import {useStyles} from '@providers/ThemeProvider';
import AllocationRow from './AllocationRow';

/** The `bookings` that a loan would run into, and the switch that overrides them. Other props go to `SwitchRow`. */
const OverrideCard = ({asset, bookings, timeZone, ...switchProps}) => {
  const {t} = useTranslation();
  const styles = useStyles(buildStyles);
  return (
    <SectionCard
      title={t('override.title', {tag: asset.assetTag})}
      style={styles.card}>
      {bookings.map(booking => (
        <AllocationRow
          key={booking.startAt}
          allocation={booking}
          timeZone={timeZone}
        />
      ))}
      <SwitchRow hint={t('override.hint')} {...switchProps} />
    </SectionCard>
  );
};

export default OverrideCard;

const buildStyles = ({colors}) =>
  StyleSheet.create({card: {backgroundColor: colors.warningTint}});
