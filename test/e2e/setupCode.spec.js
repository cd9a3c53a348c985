const {generateEmail, PASSWORD} = require('./support/api');
const {fillField, getText, launchApp, pressButton} = require('./support/app');
const {expect, test} = require('./support/fixtures');

const REGISTRATION_URL = '**/auth/register';
const SETUP_CODE = '7F3A-09C2-B41E-D865';
// The development server needs no set-up code, so these stand in for a new production server.
const RESPONSES_BY_METHOD = {
  GET: {json: {isOpen: true, isSetupCodeRequired: true}},
  POST: {
    status: 403,
    json: {code: 'setup_code_invalid', fieldErrors: {setupCode: ['Invalid.']}},
  },
};

test.beforeEach(async ({page}) => {
  await page.route(REGISTRATION_URL, route =>
    route.fulfill(RESPONSES_BY_METHOD[route.request().method()]),
  );
  await launchApp(page);
  await pressButton(page, 'Create organisation');
  await fillField(page, 'Set-up code', SETUP_CODE);
  await fillField(page, 'Organisation name', 'Calder Hire');
  await fillField(page, 'Your name', 'Sam Reed');
  await fillField(page, 'Email address', generateEmail());
  await fillField(page, 'Password', PASSWORD);
  await fillField(page, 'Site name', 'Halifax Yard');
  await pressButton(page, 'Use my location');
  await getText(page, 'Found you').waitFor();
});

test('the set-up code is sent with the registration', async ({page}) => {
  const request = page.waitForRequest(sent => sent.method() === 'POST');

  await pressButton(page, 'Create organisation');

  expect((await request).postDataJSON().setupCode).toBe(SETUP_CODE);
});

test('a refused set-up code is explained', async ({page}) => {
  await pressButton(page, 'Create organisation');

  await expect(getText(page, 'not this server’s set-up code')).toBeInViewport();
});
