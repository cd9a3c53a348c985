const {createAsset} = require('./api');
const {getButton, signInUser, takePhoto} = require('./app');
const {passAllItems, startInspection} = require('./inspection');
const {createLoan, pressAssetAction} = require('./loans');

/** Returns a JPEG of a painted case, rotated by `angle` radians and drawn through a CSS `filter`. */
const renderCasePhoto = async (page, options = {}) => {
  const dataUrl = await page.evaluate(
    ({angle = 0, rustRadius = 0, filter = 'none'}) => {
      const canvas = document.createElement('canvas');
      Object.assign(canvas, {width: 640, height: 480});
      const context = canvas.getContext('2d');
      context.fillStyle = 'gainsboro';
      context.fillRect(0, 0, 640, 480);
      context.translate(320, 240);
      context.rotate(angle);
      context.fillStyle = 'steelblue';
      context.fillRect(-220, -180, 440, 360);
      context.fillStyle = 'white';
      context.font = 'bold 44px sans-serif';
      context.fillText('SAW 190 mm', -200, -120);
      context.fillText('110 V 1400 W', -200, 150);

      for (let x = -rustRadius; x < rustRadius; x += 3) {
        for (let y = -rustRadius; y < rustRadius; y += 3) {
          if (Math.hypot(x, y) < rustRadius) {
            const noise = Math.abs(Math.sin(x * 13 + y * 79) * 10000) % 1;
            const mottle = Math.sin(x / 7 + Math.sin(y / 9)) * Math.sin(y / 6);
            const tone = 0.25 + noise * 0.5 + mottle * 0.35;
            context.fillStyle = `hsl(${16 + tone * 14} 70% ${22 + tone * 32}%)`;
            context.fillRect(x, y, 4, 4);
          }
        }
      }

      context.resetTransform();
      context.filter = filter;
      context.drawImage(canvas, 0, 0);
      return canvas.toDataURL('image/jpeg');
    },
    options,
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
};

/** Reaches the condition in a check of a new asset whose reference shows the undamaged case. */
const openConditionStep = async (page, admin) => {
  const asset = await createAsset(admin, await renderCasePhoto(page));
  await signInUser(page, admin);
  await startInspection(page, asset);
  await passAllItems(page);
  await page
    .getByRole('radiogroup', {name: 'Condition'})
    .scrollIntoViewIfNeeded();
};

/** Returns a JPEG of yellow rings on green, which resembles no asset. */
const renderUnrelatedPhoto = async page => {
  const dataUrl = await page.evaluate(() => {
    const canvas = document.createElement('canvas');
    Object.assign(canvas, {width: 640, height: 480});
    const context = canvas.getContext('2d');
    Object.assign(context, {
      fillStyle: 'darkgreen',
      strokeStyle: 'yellow',
      lineWidth: 10,
    });
    context.fillRect(0, 0, 640, 480);
    for (let radius = 30; radius < 220; radius += 30) {
      context.beginPath();
      context.arc(320, 240, radius, 0, 2 * Math.PI);
      context.stroke();
    }
    return canvas.toDataURL('image/jpeg');
  });
  return Buffer.from(dataUrl.split(',')[1], 'base64');
};

/** Starts the return of a new asset, and takes a photo of something else. */
const takeUnrelatedReturnPhoto = async (page, admin) => {
  const photo = await renderCasePhoto(page);
  const asset = await createAsset(admin, photo);
  const loan = await createLoan(admin, {asset, borrower: admin, photo});
  await signInUser(page, admin);
  await pressAssetAction(page, asset, 'Return');
  await takePhoto(page, await renderUnrelatedPhoto(page));
  await getButton(page, 'Retake').waitFor();
  return loan;
};

module.exports = {openConditionStep, renderCasePhoto, takeUnrelatedReturnPhoto};
