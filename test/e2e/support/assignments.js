const DAY_MS = 24 * 60 * 60 * 1000;

/** Assigns the asset's own checklist to `assignee`: `{assigneeUserId}` or `{teamId}`. */
const createAssignment = (supervisor, asset, assignee, dueInMs = 3 * DAY_MS) =>
  supervisor.sendRequest('POST /assignments', {
    assetId: asset.id,
    templateId: asset.templateId,
    dueAt: new Date(Date.now() + dueInMs).toISOString(),
    ...assignee,
  });

module.exports = {DAY_MS, createAssignment};
