const {expect} = require('@playwright/test');
const {createAsset} = require('./api');
const {getButton, supplyFile} = require('./app');

const REFERENCE_VIEW = {
  matrix: [1, 0, 0, 1],
  background: '#C9CED3',
  overlayColor: '#00000000',
};
/** Rotated and skewed, on another surface, in dimmer and warmer light. */
const OTHER_VIEW = {
  matrix: [0.76, 0.26, -0.2, 0.9],
  background: '#8A7B66',
  overlayColor: '#2A180045',
};

/** Returns a JPEG of a panel whose colours and markings follow from `itemNumber`. */
const renderItemPhoto = async (page, itemNumber, view) => {
  const dataUrl = await page.evaluate(
    ({seed, matrix, background, overlayColor}) => {
      const canvas = document.createElement('canvas');
      Object.assign(canvas, {width: 800, height: 600});
      const context = canvas.getContext('2d');
      context.fillStyle = background;
      context.fillRect(0, 0, 800, 600);
      context.setTransform(...matrix, 400, 300);
      context.fillStyle = `hsl(${seed * 105} 70% 48%)`;
      context.fillRect(-220, -210, 440, 420);
      const markingColors = [
        '#202020',
        '#F0F0F0',
        `hsl(${seed * 105 + 40} 80% 60%)`,
      ];
      for (let index = 0; index < 45; index++) {
        const value = (index + 7) ** 2 * (seed + 2);
        context.fillStyle = markingColors[index % markingColors.length];
        context.fillRect(
          (value % 367) - 210,
          (value % 347) - 200,
          14 + (value % 41),
          14 + (value % 37),
        );
      }
      context.resetTransform();
      context.fillStyle = overlayColor;
      context.fillRect(0, 0, 800, 600);
      return canvas.toDataURL('image/jpeg');
    },
    {seed: itemNumber, ...view},
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
};

/** Resolves once the worker has embedded the photos that make `photo` match every one of `assetIds`. */
const waitForEmbeddings = (user, photo, assetIds) => {
  const form = new FormData();
  form.append('photo', new Blob([photo]), 'photo.jpg');
  const listMatchedIds = async () =>
    (await user.sendRequest('POST /recognise', form)).map(
      ({assetId}) => assetId,
    );
  return expect
    .poll(listMatchedIds, {timeout: 60000})
    .toEqual(expect.arrayContaining(assetIds));
};

/** Creates an asset whose reference photo shows item 1. */
const createRecognisableAsset = async (page, admin, fields) => {
  const photo = await renderItemPhoto(page, 1, REFERENCE_VIEW);
  const asset = await createAsset(admin, photo, fields);
  await waitForEmbeddings(admin, photo, [asset.id]);
  return asset;
};

/** On the capture screen, takes a photo of the item from another view than its reference. */
const photographItem = async (page, itemNumber = 1) =>
  supplyFile(
    getButton(page, 'Take photo'),
    await renderItemPhoto(page, itemNumber, OTHER_VIEW),
  );

module.exports = {createRecognisableAsset, photographItem, waitForEmbeddings};
