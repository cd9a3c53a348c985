const {randomUUID} = require('node:crypto');
const {ENVIRONMENT} = require('../../../dev/scripts/environment');

const API_URL = `http://127.0.0.1:${ENVIRONMENT.TEST_API_PORT}`;
const PASSWORD = 'correct-horse-battery';
const TEMPORARY_PASSWORD = 'temporary-ladder-42';
const SITE = {name: 'Leeds Depot', lat: 53.7862, lng: -1.5281, radiusM: 150};

/** Returns `sendRequest('POST /assets', body)`, which rejects unless the status is 2xx. */
const createApiClient =
  (accessToken, apiUrl = API_URL) =>
  async (operation, body) => {
    const [method, path] = operation.split(' ');
    const isJson = body && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(accessToken && {Authorization: `Bearer ${accessToken}`}),
        ...(isJson && {'Content-Type': 'application/json'}),
      },
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${operation} returned ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : null;
  };

const generateEmail = () => `user-${randomUUID().slice(0, 8)}@example.com`;

/** A test user: the API's user with `password`, `tokens` and an authenticated `sendRequest`. */
const buildTestUser = (tokens, apiUrl) => ({
  ...tokens.user,
  password: PASSWORD,
  tokens,
  apiUrl,
  sendRequest: createApiClient(tokens.access, apiUrl),
});

const registerAdmin = async apiUrl =>
  buildTestUser(
    await createApiClient(null, apiUrl)('POST /auth/register', {
      organisationName: 'Aire Plant',
      name: 'Alex Morgan',
      email: generateEmail(),
      password: PASSWORD,
      site: SITE,
    }),
    apiUrl,
  );

/** Changes `TEMPORARY_PASSWORD` to `PASSWORD`, and returns the test user. */
const replaceTemporaryPassword = async (email, apiUrl) => {
  const {access} = await createApiClient(null, apiUrl)('POST /auth/login', {
    email,
    password: TEMPORARY_PASSWORD,
  });
  return buildTestUser(
    await createApiClient(access, apiUrl)('POST /auth/password', {
      currentPassword: TEMPORARY_PASSWORD,
      newPassword: PASSWORD,
    }),
    apiUrl,
  );
};

/** Returns a test user in the organisation of `admin` whose temporary password is already changed. */
const createMember = async (
  admin,
  {role = 'staff', name = 'Megan Hart', teamIds = []} = {},
) => {
  const {email} = await admin.sendRequest('POST /users', {
    name,
    email: generateEmail(),
    role,
    teamIds,
    temporaryPassword: TEMPORARY_PASSWORD,
  });
  return replaceTemporaryPassword(email, admin.apiUrl);
};

const listRecords = async (user, path) =>
  (await user.sendRequest(`GET ${path}`)).results;

const getAssetStatus = async (user, asset) =>
  (await user.sendRequest(`GET /assets/${asset.id}`)).status;

const uploadPhoto = async (user, photo, kind) => {
  const form = new FormData();
  form.append('kind', kind);
  form.append('file', new Blob([photo]), 'photo.jpg');
  return (await user.sendRequest('POST /media', form)).key;
};

/** By default the asset is a circular saw on the starter template "Power tool check". */
const createAsset = async (
  admin,
  photo,
  {templateName = 'Power tool check', ...fields} = {},
) => {
  const [site] = await listRecords(admin, '/sites');
  const templates = await listRecords(admin, '/templates');
  return admin.sendRequest('POST /assets', {
    name: 'Circular saw',
    category: 'Power tools',
    siteId: site.id,
    templateId: templates.find(template => template.name === templateName).id,
    intervalDays: 7,
    photoKeys: [await uploadPhoto(admin, photo, 'reference')],
    ...fields,
  });
};

module.exports = {
  API_URL,
  PASSWORD,
  SITE,
  TEMPORARY_PASSWORD,
  buildTestUser,
  createApiClient,
  createAsset,
  createMember,
  generateEmail,
  getAssetStatus,
  listRecords,
  registerAdmin,
  replaceTemporaryPassword,
  uploadPhoto,
};
