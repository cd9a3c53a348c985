const {createAsset} = require('./api');
const {getText, openTab, pressButton, pressRow} = require('./app');
const {scanBarcode} = require('./scanner');

const OTHER_SITE = {name: 'York Yard', lat: 53.9601, lng: -1.0873};

/** Creates a saw and a drill at Leeds Depot, and a hoist in Bay 2 of York Yard. */
const createInventory = async (admin, photo) => {
  const otherSite = await admin.sendRequest('POST /sites', OTHER_SITE);
  const [saw, drill, hoist] = await Promise.all(
    [
      {name: 'Circular saw', assetTag: 'PT-001'},
      {name: 'Combi drill', assetTag: 'PT-002'},
      {
        name: 'Chain hoist',
        assetTag: 'LF-005',
        siteId: otherSite.id,
        location: 'Bay 2',
      },
    ].map(fields => createAsset(admin, photo, fields)),
  );
  return {otherSite, saw, drill, hoist};
};

const chooseOption = (page, label) =>
  page.getByRole('radio', {name: label}).first().click();

const startTransfer = async page => {
  await openTab(page, 'More');
  await pressRow(page, 'Move equipment');
};

const openStocktakes = async page => {
  await openTab(page, 'More');
  await pressRow(page, 'Stocktakes');
};

const startStocktake = async (page, siteName) => {
  await openStocktakes(page);
  await pressButton(page, 'Start a stocktake');
  await chooseOption(page, siteName);
};

/** Scans the tag of each asset, and waits until the screen has accepted it. */
const scanTags = async (page, assets) => {
  for (const {assetTag} of assets) {
    await scanBarcode(page, assetTag);
    await getText(page, new RegExp(`^${assetTag} (added|counted)`)).waitFor();
  }
};

module.exports = {
  OTHER_SITE,
  chooseOption,
  createInventory,
  openStocktakes,
  scanTags,
  startStocktake,
  startTransfer,
};
