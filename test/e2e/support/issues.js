const {randomUUID} = require('node:crypto');
const {openTab, pressButton} = require('./app');

/** By default the issue is critical, so it takes `asset` out of service. */
const createIssue = (user, asset, fields) =>
  user.sendRequest('POST /issues', {
    clientId: randomUUID(),
    assetId: asset.id,
    severity: 'critical',
    description: 'Guard is cracked',
    ...fields,
  });

const blockAndRepairAsset = async (admin, asset) => {
  const {id} = await createIssue(admin, asset);
  await admin.sendRequest(`POST /issues/${id}/resolve`, {
    note: 'Guard replaced',
  });
};

const openIssueList = async page => {
  await openTab(page, 'More');
  await pressButton(page, 'Issues');
};

module.exports = {blockAndRepairAsset, createIssue, openIssueList};
