export const getTemplateVersion = async (database, templateId, version) => {
  const [templateVersion = null] = await database.selectData(
    "SELECT data FROM records WHERE entity = 'templateVersion' AND data ->> 'templateId' = ? AND data ->> 'version' = ?",
    [templateId, version],
  );
  return templateVersion;
};
