const {fillField, pressButton} = require('./app');

const HOUR_MS = 60 * 60 * 1000;

const getInstantInHours = hourCount =>
  new Date(Date.now() + hourCount * HOUR_MS).toISOString();

/** Books `assets` through the API, and resolves to the request for the first. */
const createBooking = (
  supervisor,
  {assets, borrower, startHour = 0, dueHour = 24},
) =>
  supervisor.sendRequest('POST /loan-requests', {
    assetIds: assets.map(asset => asset.id),
    borrowerUserId: borrower.id,
    startAt: getInstantInHours(startHour),
    dueAt: getInstantInHours(dueHour),
  });

const fillNewBorrower = async (page, {name, company, phone}) => {
  await pressButton(page, 'Add an outside borrower');
  await fillField(page, 'Full name', name);
  await fillField(page, 'Company', company);
  await fillField(page, 'Phone number', phone);
};

module.exports = {createBooking, fillNewBorrower, getInstantInHours};
