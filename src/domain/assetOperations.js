/**
 * The effects of an unsent record on its asset. Each is applied to the server's current copy,
 * so a later pull that brings a fault, a repair or a new interval is not masked.
 */
import {removeBookedPeriod} from './bookedPeriods';
import {recordMeterReading} from './meters';
import {moveAsset, recordSighting} from './placements';
import {renewSchedule} from './schedules';
import {isEarlier} from './timestamps';

const addOpenIssue = (asset, {issueId, isBlocking}) => {
  const {openIssues = []} = asset;
  return openIssues.some(({id}) => id === issueId)
    ? asset
    : {...asset, openIssues: [...openIssues, {id: issueId, isBlocking}]};
};

const removeOneOffAssignments = (asset, {assignmentIds}) => ({
  ...asset,
  oneOffAssignments: asset.oneOffAssignments?.filter(
    ({id}) => !assignmentIds.includes(id),
  ),
});

const setLastCheck = (asset, {lastCheck, checkedAt}) =>
  isEarlier(checkedAt, asset.lastCheckAt)
    ? asset
    : {
        ...recordSighting(asset, {
          sighting: {
            seenAt: checkedAt,
            seenIn: 'inspection',
            siteId: lastCheck.locationVerified ? asset.siteId : null,
          },
        }),
        lastCheck,
        lastCheckAt: checkedAt,
        conditionScore: lastCheck.conditionScore,
      };

// The keys are stored in outbox entries, so renaming one needs a database migration.
const OPERATIONS_BY_TYPE = {
  addOpenIssue,
  moveAsset,
  recordMeterReading,
  recordSighting,
  removeBookedPeriod,
  removeOneOffAssignments,
  renewSchedule,
  setLastCheck,
};

export const applyAssetOperation = (asset, operation) =>
  OPERATIONS_BY_TYPE[operation.type](asset, operation);
