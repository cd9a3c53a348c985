/**
 * An approved loan request reserves its asset from `startAt` up to, and not including, `dueAt`.
 * An asset's `bookedPeriods` hold only these two times, so that Staff cannot tell whose they are.
 *
 * @typedef {{startAt: string, dueAt: string}} BookedPeriod
 */

export const isSamePeriod = (first, second) =>
  first.startAt === second.startAt && first.dueAt === second.dueAt;

/** `at` and `until` are in milliseconds. Without `until`, the period must contain the instant `at`. */
export const isOverlapping = ({startAt, dueAt}, {at, until = at}) =>
  at < Date.parse(dueAt) &&
  (Date.parse(startAt) <= at || Date.parse(startAt) < until);

/**
 * Returns the booked periods of `asset` from `at` to `until`, other than `ownPeriods`.
 * @returns {BookedPeriod[]}
 */
export const listOverlappingPeriods = (
  {bookedPeriods = []},
  {at, until, ownPeriods = []},
) =>
  bookedPeriods.filter(
    period =>
      isOverlapping(period, {at, until}) &&
      !ownPeriods.some(ownPeriod => isSamePeriod(ownPeriod, period)),
  );

/** Returns those of one borrower's `loanRequests` that reserve `assetId`. */
export const listOwnPeriods = (loanRequests, assetId) =>
  loanRequests.filter(
    request => request.status === 'approved' && request.assetId === assetId,
  );

export const removeBookedPeriod = (asset, period) => ({
  ...asset,
  bookedPeriods: asset.bookedPeriods?.filter(
    bookedPeriod => !isSamePeriod(bookedPeriod, period),
  ),
});
