const {openTab, pressRow} = require('./app');

const openCategory = async (page, name) => {
  await openTab(page, 'More');
  await pressRow(page, 'Categories');
  await pressRow(page, name);
};

/** Only an import can create an asset without photos. Resolves to the assets that have none. */
const importAssets = async (admin, {siteId, templateId}, csvText) => {
  const form = new FormData();
  form.append('file', new Blob([csvText]), 'assets.csv');
  form.append('siteId', siteId);
  form.append('templateId', templateId);
  form.append('intervalDays', '1');
  await admin.sendRequest('POST /assets/import', form);
  const {results} = await admin.sendRequest('GET /assets');
  return results.filter(asset => asset.photoKeys.length === 0);
};

module.exports = {importAssets, openCategory};
