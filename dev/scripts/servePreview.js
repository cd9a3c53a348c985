/** Serves the browser preview. With --release it builds one production bundle in place of running Metro. */
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const Metro = require('metro');
const metroConfig = require('../metro.config');
const {CACHE_DIRECTORY, ENVIRONMENT, ROOT_DIRECTORY} = require('./environment');

const SAMPLES_DIRECTORY = path.join(CACHE_DIRECTORY, 'samples');

const FONT_PATHS = {
  'Poppins-SemiBold':
    '@expo-google-fonts/poppins/600SemiBold/Poppins_600SemiBold.ttf',
  'Poppins-Medium':
    '@expo-google-fonts/poppins/500Medium/Poppins_500Medium.ttf',
  'Nunito-Regular':
    '@expo-google-fonts/nunito/400Regular/Nunito_400Regular.ttf',
  'Nunito-Bold': '@expo-google-fonts/nunito/700Bold/Nunito_700Bold.ttf',
  MaterialDesignIcons:
    '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf',
};

const readFile = relativePath =>
  fs.readFileSync(path.resolve(ROOT_DIRECTORY, relativePath));

const renderPage = fileName => {
  const fontFaces = Object.keys(FONT_PATHS).map(
    family =>
      `@font-face { font-family: ${family}; src: url(/preview/fonts/${family}); }`,
  );
  return readFile(`dev/preview/${fileName}`)
    .toString()
    .replace('/* font faces */', fontFaces.join('\n'))
    .replace('%API_URL%', ENVIRONMENT.PUBLIC_URL);
};

/** Returns `[contentType, body]` by URL path. */
const loadStaticFiles = () => {
  const sampleNames = fs.existsSync(SAMPLES_DIRECTORY)
    ? fs.readdirSync(SAMPLES_DIRECTORY)
    : [];
  const controlPage = ['text/html', renderPage('index.html')];
  return new Map([
    ['/', controlPage],
    ['/preview', controlPage],
    ['/preview/app', ['text/html', renderPage('app.html')]],
    [
      '/preview/controls.js',
      ['text/javascript', readFile('dev/preview/controls.js')],
    ],
    [
      '/preview/controlPanel.js',
      ['text/javascript', readFile('dev/preview/controlPanel.js')],
    ],
    ['/preview/logins.json', ['application/json', readFile('dev/logins.json')]],
    [
      '/preview/sqlite.wasm',
      [
        'application/wasm',
        readFile(require.resolve('sql.js/dist/sql-wasm-browser.wasm')),
      ],
    ],
    [
      '/preview/zxing.wasm',
      [
        'application/wasm',
        readFile(require.resolve('zxing-wasm/reader/zxing_reader.wasm')),
      ],
    ],
    ['/preview/samples', ['application/json', JSON.stringify(sampleNames)]],
    ...sampleNames.map(name => [
      `/preview/samples/${encodeURIComponent(name)}`,
      ['image/jpeg', readFile(path.join(SAMPLES_DIRECTORY, name))],
    ]),
    ...Object.entries(FONT_PATHS).map(([family, fontPath]) => [
      `/preview/fonts/${family}`,
      ['font/ttf', readFile(require.resolve(fontPath))],
    ]),
  ]);
};

const createBundleHandler = async () => {
  if (!process.argv.includes('--release')) {
    return (await Metro.createConnectMiddleware(metroConfig, {watch: true}))
      .middleware;
  }
  const {code} = await Metro.runBuild(metroConfig, {
    entry: 'dev/index.js',
    platform: 'web',
    dev: false,
    minify: false,
  });
  return (request, response, handleMissing) =>
    request.url.startsWith('/dev/index.bundle')
      ? response.writeHead(200, {'Content-Type': 'text/javascript'}).end(code)
      : handleMissing();
};

const startServer = async () => {
  const staticFiles = loadStaticFiles();
  const handleBundleRequest = await createBundleHandler();
  const server = http.createServer((request, response) => {
    const [contentType, body] =
      staticFiles.get(request.url.split('?')[0]) ?? [];
    if (contentType) {
      response.writeHead(200, {'Content-Type': contentType}).end(body);
    } else {
      handleBundleRequest(request, response, () =>
        response.writeHead(404).end(),
      );
    }
  });
  server.listen(ENVIRONMENT.PREVIEW_PORT, '127.0.0.1');
};

startServer();
