import moment from 'moment';
import {isAssignedTo, isCompletedImplicitly} from '@domain/assignmentState';
import {listAssignments} from '@sync/queries/assignments';
import {listOpenIssues} from '@sync/queries/issues';
import {getRecord} from '@sync/queries/records';
import {listShifts} from '@sync/queries/shifts';
import {getTemplateVersion} from '@sync/queries/templates';
import {getCurrentTimestamp} from '@utils/clock';

// SQLite reads a negative LIMIT as no limit.
const NO_LIMIT = -1;

/**
 * Returns the assignment that the inspection will name, which completes it. Without `assignmentId`
 * that is one that `user` has started, or else one of theirs that would be completed anyway.
 */
const chooseAssignment = (assignments, {assignmentId, user, timeZone}) => {
  const timestamp = getCurrentTimestamp();
  return (
    assignments.find(({id}) => id === assignmentId) ??
    assignments.find(({startedBy}) => startedBy === user.id) ??
    assignments.find(
      assignment =>
        isAssignedTo(assignment, user) &&
        isCompletedImplicitly(assignment, {timestamp, timeZone}),
    ) ??
    null
  );
};

/**
 * Returns the `{asset, site, checklist, assignment}` of an inspection, or null if this device lacks
 * one of the first three. `templateId` defaults to the asset's own.
 */
export const getInspectionSetup = async (
  database,
  {assetId, templateId, assignmentId, user},
) => {
  const asset = await getRecord(database, 'asset', assetId);
  const site = await getRecord(database, 'site', asset?.siteId);
  const template = await getRecord(
    database,
    'template',
    templateId ?? asset?.templateId,
  );
  if (!site || !template) {
    return null;
  }
  const assignment = chooseAssignment(
    await listAssignments(database, {assetId, templateId: template.id}),
    {assignmentId, user, timeZone: site.timeZone},
  );
  const pinnedVersion =
    assignment?.startedBy === user.id
      ? await getTemplateVersion(
          database,
          template.id,
          assignment.templateVersion,
        )
      : null;
  const {version, name, items} = pinnedVersion ?? template;
  return {
    asset,
    site,
    assignment,
    checklist: {templateId: template.id, version, name, items},
  };
};

/** @returns {Promise<import('@domain/inspectionEntry').InspectionContext>} */
export const getInspectionContext = async (database, {asset, site}) => ({
  asset,
  site,
  userId: database.userId,
  assignments: await listAssignments(database, {assetId: asset.id}),
  openIssues: await listOpenIssues(database, {assetId: asset.id}, NO_LIMIT),
  shifts: await listShifts(database, {
    userId: database.userId,
    endsAfter: moment(getCurrentTimestamp()).subtract(1, 'day'),
    startsBefore: moment(getCurrentTimestamp()).add(1, 'day'),
  }),
});
