import {useFormikContext} from 'formik';
import {useTranslation} from 'react-i18next';
import {isOverlapping} from '@domain/bookedPeriods';
import OverrideCard from './OverrideCard';
import {useAllocations} from './useAllocations';

/** Sets the form's `overrideReservation`. Renders nothing unless its `dueAt` runs into another user's booking. */
const ExtensionOverrideCard = ({loan, asset, timeZone}) => {
  const {t} = useTranslation();
  const {values, setFieldValue} = useFormikContext();
  const extension = {
    at: Date.parse(loan.dueAt),
    until: Date.parse(values.dueAt),
  };
  const bookings = useAllocations(asset).filter(
    allocation =>
      allocation.kind === 'booking' &&
      allocation.record?.borrowerUserId !== loan.borrowerUserId &&
      isOverlapping(allocation, extension),
  );
  return bookings.length === 0 ? null : (
    <OverrideCard
      asset={asset}
      bookings={bookings}
      timeZone={timeZone}
      label={t('override.extend')}
      value={values.overrideReservation}
      onChange={value => setFieldValue('overrideReservation', value)}
    />
  );
};

export default ExtensionOverrideCard;
