/** What holds on a device after every step, for each user who could open it. */
import {isBlockOverlay} from '@domain/overlays';

const CHECKED_ENTITIES = [
  'asset',
  'assignment',
  'loan',
  'notification',
  'user',
];

/** No schedule resolves an issue or finds an asset, so only a restore can lift a block. */
export const listBlockedAssetIds = submissions =>
  submissions
    .filter(({awaitsReplay}) => !awaitsReplay)
    .flatMap(({entry}) => entry.overlays ?? [])
    .filter(isBlockOverlay)
    .map(overlay => overlay.id);

/** Returns the assets of the pending loans on `device` that nobody has returned since. */
const listLentAssetIds = async (submissions, device) => {
  const assetIds = new Set();
  for (const {entry} of submissions) {
    const row = await device.getOutboxRow(entry.id);
    if (entry.kind === 'loan' && row?.state === 'pending') {
      assetIds.add(entry.assetId);
    } else if (entry.kind === 'loanReturn') {
      assetIds.delete(entry.assetId);
    }
  }
  return [...assetIds];
};

const isPrivateFrom = (user, {entity, record}) => {
  const isStaff = user.role === 'staff';
  switch (entity) {
    case 'notification':
      return record.userId !== user.id;
    case 'loan':
      return isStaff && record.borrowerUserId !== user.id;
    case 'assignment':
      return (
        isStaff &&
        record.assigneeUserId !== user.id &&
        !user.teamIds.includes(record.teamId)
      );
    case 'user':
      return isStaff && record.id !== user.id && Boolean(record.email);
    default:
      return false;
  }
};

export const expectDeviceInvariants = async (state, device) => {
  const {users, submissions, isRestored} = state;
  const blockedIds = listBlockedAssetIds(
    submissions.filter(submission => submission.device === device),
  );
  // A loan that a restore has lost shows again only when its author has signed in.
  const lentIds = isRestored ? [] : await listLentAssetIds(submissions, device);

  for (const user of users) {
    const rows = await device.listReadableRecords(user, CHECKED_ENTITIES);
    const getAsset = assetId => rows.find(({id}) => id === assetId).record;

    expect({
      privateRows: rows.filter(row => isPrivateFrom(user, row)),
      assetsWithoutBlock: blockedIds
        .map(getAsset)
        .filter(asset => asset.status !== 'out_of_service'),
      assetsWithoutLoan: lentIds
        .map(getAsset)
        .filter(asset => !asset.loanDueAt),
    }).toEqual({
      privateRows: [],
      assetsWithoutBlock: [],
      assetsWithoutLoan: [],
    });
  }
};
