const {createAsset} = require('./api');
const {openTab, pressButton} = require('./app');
const {passAllItems, scoreAndSubmit} = require('./inspection');

/** Creates assets with the tags PT-1, PT-2 and so on. */
const createTaggedAssets = (admin, photo, names) =>
  Promise.all(
    names.map((name, index) =>
      createAsset(admin, photo, {name, assetTag: `PT-${index + 1}`}),
    ),
  );

const startSiteRound = async (page, assetCount) => {
  await openTab(page, 'Checks');
  await pressButton(page, 'Start a round');
  await pressButton(page, `Start round of ${assetCount}`);
};

const submitPass = async page => {
  await passAllItems(page);
  await scoreAndSubmit(page);
};

module.exports = {createTaggedAssets, startSiteRound, submitPass};
