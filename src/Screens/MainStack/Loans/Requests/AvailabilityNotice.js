import Banner from '@components/Banners/Banner';
import {describeLoanOverlap, describeReservation} from '@domain/bookings';
import {describeBlock} from '@domain/loanRules';
import {useCurrentMinute} from '@utils/Hooks/useCurrentMinute';
import {useRestrictions} from '@utils/Hooks/useRestrictions';
import {useSiteTimeZone} from '@utils/Hooks/useSiteTimeZone';
import AlternativeAssetsCard from '../Bookings/AlternativeAssetsCard';

/**
 * Says why `asset` is not free in `period`, and offers others. Renders nothing if it is free.
 * @param {{startAt: string | null, dueAt: string}} props.period a null `startAt` means now
 * @param [props.ownPeriods] booked periods that do not count
 * @param [props.isBlockShown] the screen already has a banner for a blocked asset
 */
const AvailabilityNotice = ({
  asset,
  period,
  ownPeriods,
  excludedIds,
  onReplace,
  isBlockShown = false,
}) => {
  const {restrictions} = useRestrictions(asset);
  const timeZone = useSiteTimeZone(asset.siteId);
  const nowMs = useCurrentMinute();
  const context = {period, ownPeriods, nowMs, timeZone};
  const blockMessage = describeBlock(asset, restrictions);
  const message =
    blockMessage ??
    describeReservation(asset, context) ??
    describeLoanOverlap(asset, context);
  if (!message) {
    return null;
  }

  return (
    <>
      {!(blockMessage && isBlockShown) && (
        <Banner
          tone={blockMessage ? 'danger' : 'warning'}
          isAnnounced
          message={message}
        />
      )}
      {Boolean(asset.category) && (
        <AlternativeAssetsCard
          asset={asset}
          period={period}
          excludedIds={excludedIds}
          onSelect={onReplace}
        />
      )}
    </>
  );
};

export default AvailabilityNotice;
