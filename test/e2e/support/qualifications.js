const {randomUUID} = require('node:crypto');
const {listRecords} = require('./api');
const {getDate} = require('./certificates');

const TYPE_NAME = 'IPAF PAL card';

const findTypeId = async (user, typeName = TYPE_NAME) =>
  (await listRecords(user, '/qualification-types')).find(
    type => type.name === typeName,
  ).id;

const requireQualification = async (supervisor, asset) =>
  supervisor.sendRequest(`PATCH /categories/${asset.categoryId}`, {
    qualificationTypeIds: [await findTypeId(supervisor)],
  });

const createQualification = async (
  supervisor,
  holder,
  {typeName, ...fields} = {},
) =>
  supervisor.sendRequest('POST /qualifications', {
    clientId: randomUUID(),
    userId: holder.id,
    qualificationTypeId: await findTypeId(supervisor, typeName),
    expiresOn: getDate(785),
    reference: 'OP-204518',
    ...fields,
  });

module.exports = {TYPE_NAME, createQualification, requireQualification};
