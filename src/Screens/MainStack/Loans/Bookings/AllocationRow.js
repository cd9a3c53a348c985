import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListRow from '@components/Cards/ListRow';
import IconCircle from '@components/Icons/IconCircle';
import {ROUTES} from '@constants/routeNames';
import {formatPeriod} from '@domain/bookings';
import {formatDate, formatTime} from '@utils/dates';
import {LOAN_ROUTES} from '../routeNames';
import {useLoanLookups} from '../useLoanLookups';
import {ALLOCATION_STYLES} from './allocationStyles';

/** A loan or booked period of an asset. It names and opens its record only if the user has that record. */
const AllocationRow = ({allocation, timeZone}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {kind, dueAt, record} = allocation;
  const {isOwn, borrowerName} = useLoanLookups(record ?? {});
  const isBooking = kind === 'booking';
  const route = isBooking
    ? LOAN_ROUTES.LOAN_REQUEST_RECORD
    : ROUTES.LOAN_RECORD;
  const dueText = t('lend.dueBack', {
    day: formatDate(dueAt, timeZone),
    time: formatTime(dueAt, timeZone),
  });

  return (
    <ListRow
      leading={<IconCircle {...ALLOCATION_STYLES[kind]} />}
      title={t(`booking.kinds.${kind}`, {
        context: record && (isOwn ? 'own' : 'named'),
        name: borrowerName,
      })}
      subtitle={isBooking ? formatPeriod(allocation, timeZone) : dueText}
      onPress={
        record &&
        (() => navigation.navigate(route, {id: record.id}, {pop: true}))
      }
    />
  );
};

export default AllocationRow;
