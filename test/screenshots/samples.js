const fs = require('node:fs');
const path = require('node:path');
const {CACHE_DIRECTORY} = require('../../dev/scripts/environment');

/** Returns the JPEG that the demo seed wrote for the preview's camera. */
const readCameraSample = (name, assetTag) =>
  fs.readFileSync(
    path.join(CACHE_DIRECTORY, 'samples', `${name} ${assetTag}.jpg`),
  );

/** For `test.use`: makes `photo` show the circular saw that the `asset` fixture names. */
const SAW_PHOTO_FIXTURE = {
  photo: ({}, provideFixture) =>
    provideFixture(readCameraSample('Circular saw', 'PT-008')),
};

module.exports = {readCameraSample, SAW_PHOTO_FIXTURE};
