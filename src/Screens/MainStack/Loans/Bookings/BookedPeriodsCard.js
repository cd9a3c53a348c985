import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import LinkButton from '@components/Buttons/LinkButton';
import SectionCard from '@components/Cards/SectionCard';
import {LOAN_ROUTES} from '../routeNames';
import AllocationRow from './AllocationRow';
import {useAllocations} from './useAllocations';

const COLLAPSED_ROW_COUNT = 3;

/** Renders nothing if `asset` has no booking. */
const BookedPeriodsCard = ({asset, timeZone}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const bookings = useAllocations(asset).filter(({kind}) => kind === 'booking');
  if (bookings.length === 0) {
    return null;
  }

  const shownBookings = isExpanded
    ? bookings
    : bookings.slice(0, COLLAPSED_ROW_COUNT);
  const bookAction = {
    label: t('booking.another'),
    onPress: () =>
      navigation.navigate(LOAN_ROUTES.REQUEST_EQUIPMENT, {assetId: asset.id}),
  };
  return (
    <SectionCard title={t('booking.listTitle')} action={bookAction}>
      {shownBookings.map(booking => (
        <AllocationRow
          key={booking.startAt}
          allocation={booking}
          timeZone={timeZone}
        />
      ))}
      {shownBookings.length < bookings.length && (
        <LinkButton
          label={t('booking.showAll', {count: bookings.length})}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </SectionCard>
  );
};

export default BookedPeriodsCard;
