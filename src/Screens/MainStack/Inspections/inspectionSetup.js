import {isAssignedTo} from '@domain/assignmentState';
import {listAssignments} from '@sync/queries/assignments';
import {getRecord} from '@sync/queries/records';
import {getTemplateVersion} from '@sync/queries/templates';

/** A check that was not opened from an assignment continues a started one before it takes another. */
const chooseAssignment = (assignments, {assignmentId, user}) =>
  assignments.find(({id}) => id === assignmentId) ??
  assignments.find(({startedBy}) => startedBy === user.id) ??
  assignments.find(({startedAt}) => startedAt) ??
  assignments.find(assignment => isAssignedTo(assignment, user)) ??
  null;

/**
 * Returns the `{asset, site, checklist, assignment}` of a check, or null if this device lacks one
 * of the first three. `templateId` defaults to the asset's own.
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
  const assignments = await listAssignments(database, {
    assetId,
    templateId: template.id,
  });
  const assignment = chooseAssignment(assignments, {assignmentId, user});
  const pinnedVersion = assignment?.startedAt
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
