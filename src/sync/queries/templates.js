import {buildSearchConditions, joinConditions} from './records';

export const getTemplateVersion = async (database, templateId, version) => {
  const [templateVersion = null] = await database.selectData(
    "SELECT data FROM records WHERE entity = 'templateVersion' AND template_id = ? AND data ->> 'version' = ?",
    [templateId, version],
    ['templateVersion'],
  );
  return templateVersion;
};

/** Newest first. Each version has `previous`, the version before it, or null. */
export const listTemplateVersions = async (database, {templateId}, limit) => {
  const versions = await database.selectData(
    "SELECT data FROM records WHERE entity = 'templateVersion' AND template_id = ? ORDER BY data ->> 'version' DESC LIMIT ?",
    [templateId, limit + 1],
    ['templateVersion'],
  );
  return versions.slice(0, limit).map((version, index) => ({
    ...version,
    previous: versions[index + 1] ?? null,
  }));
};

export const listTemplates = (database, {isArchived, search}, limit) => {
  const {sql, parameters} = joinConditions([
    ["entity = 'template'"],
    ["(data ->> 'archivedAt' IS NOT NULL) = ?", Number(isArchived)],
    ...buildSearchConditions(search),
  ]);
  return database.selectData(
    `SELECT data FROM records WHERE ${sql} ORDER BY sort_key, id LIMIT ?`,
    [...parameters, limit],
    ['template'],
  );
};

/** Archived assets are not counted. */
export const countAssetsByTemplateId = async database => {
  const rows = await database.selectRows(
    `SELECT schedule.value ->> 'templateId' AS id, count(DISTINCT records.id) AS count
     FROM records, json_each(records.data, '$.schedules') AS schedule
     WHERE entity = 'asset' AND status != 'archived' GROUP BY 1`,
    [],
    ['asset'],
  );
  return Object.fromEntries(rows.map(({id, count}) => [id, count]));
};

export const listTemplateDrafts = database =>
  database.selectData(
    "SELECT data FROM drafts WHERE key GLOB 'template:*' ORDER BY updated_at_ms DESC",
    [],
    ['draft'],
  );
