/** Shows images to the preview's scanner, which decodes their pixels. */
const {execFile} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');
const {promisify} = require('node:util');
const {prepareZXingModule, writeBarcode} = require('zxing-wasm/writer');
const {ROOT_DIRECTORY} = require('../../../dev/scripts/environment');
const {API_URL} = require('./api');

// By default the library downloads this file from a CDN.
prepareZXingModule({
  overrides: {
    wasmBinary: fs.readFileSync(
      require.resolve('zxing-wasm/writer/zxing_writer.wasm'),
    ),
  },
});

/** Returns a PNG of the label of `asset`, cut from the PDF that `supervisor` downloads. */
const cutLabel = async (supervisor, asset) => {
  const response = await fetch(
    `${supervisor.apiUrl ?? API_URL}/assets/labels.pdf?assetId=${asset.id}`,
    {
      headers: {Authorization: `Bearer ${supervisor.tokens.access}`},
    },
  );
  const rendering = promisify(execFile)(
    'poetry',
    ['-C', 'server', 'run', 'python', path.join(__dirname, 'cut_label.py')],
    {cwd: ROOT_DIRECTORY, encoding: 'buffer'},
  );
  rendering.child.stdin.end(Buffer.from(await response.arrayBuffer()));
  return (await rendering).stdout;
};

/** Returns a PNG of a code that Kitproof did not print. */
const renderBarcode = async (text, format = 'Code128') => {
  const {image} = await writeBarcode(text, {format, scale: 3});
  return Buffer.from(await image.arrayBuffer());
};

const waitForScanner = page => page.getByTestId('scannerView').waitFor();

/** Unlike `scanImage`, it does not wait for the camera to be on. */
const sendFrame = (page, png) =>
  page.evaluate(
    detail => window.dispatchEvent(new CustomEvent('kitproof:frame', {detail})),
    `data:image/png;base64,${png.toString('base64')}`,
  );

const scanImage = async (page, png) => {
  await waitForScanner(page);
  await sendFrame(page, png);
};

const scanLabel = async (page, supervisor, asset) =>
  scanImage(page, await cutLabel(supervisor, asset));

const scanBarcode = async (page, text, format) =>
  scanImage(page, await renderBarcode(text, format));

module.exports = {
  cutLabel,
  renderBarcode,
  scanBarcode,
  scanImage,
  scanLabel,
  sendFrame,
  waitForScanner,
};
