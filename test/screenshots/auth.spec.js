const {
  submitNewPassword,
  waitForEmailedLink,
} = require('../e2e/support/accounts');
const {TEMPORARY_PASSWORD, generateEmail} = require('../e2e/support/api');
const {
  fillField,
  getButton,
  getText,
  launchApp,
  pressButton,
  setControls,
  submitCredentials,
  waitForHome,
} = require('../e2e/support/app');
const {captureScreen, test} = require('./support');

const createStaff = (admin, fields) =>
  admin.sendRequest('POST /users', {
    name: 'Amara Bello',
    email: generateEmail(),
    role: 'staff',
    ...fields,
  });

test('sign-in, password reset and registration', async ({page}) => {
  await launchApp(page);
  await captureScreen(page, 'auth-sign-in');
  await submitCredentials(page, {
    email: generateEmail(),
    password: 'incorrect',
  });
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'auth-sign-in-refused');
  await pressButton(page, 'Forgot your password?');
  await captureScreen(page, 'auth-reset');
  await fillField(page, 'Email address', generateEmail());
  await pressButton(page, 'Send link');
  await getText(page, 'Check your email').waitFor();
  await captureScreen(page, 'auth-reset-sent');
  await pressButton(page, 'Back to sign in');
  await pressButton(page, 'Create organisation');
  await captureScreen(page, 'auth-create-organisation');
  await pressButton(page, 'Create organisation');
  await captureScreen(page, 'auth-create-organisation-errors');
  await setControls(page, {locationPermission: false});
  await pressButton(page, 'Use my location');
  await getButton(page, 'Open settings').scrollIntoViewIfNeeded();
  await captureScreen(page, 'auth-location-denied');
});

// The development server needs no set-up code, so its responses are supplied.
test('set-up code', async ({page}) => {
  await page.route('**/auth/register', route =>
    route.fulfill({json: {isOpen: true, isSetupCodeRequired: true}}),
  );
  await launchApp(page);
  await pressButton(page, 'Create organisation');
  await fillField(page, 'Set-up code', '7F3A-09C2-B41E-D865');
  await captureScreen(page, 'auth-setup-code');
});

test('first sign-in and unlock', async ({page, admin}) => {
  const {email} = await createStaff(admin, {
    temporaryPassword: TEMPORARY_PASSWORD,
  });
  await launchApp(page, {biometrics: 'succeeded'});
  await submitCredentials(page, {email, password: TEMPORARY_PASSWORD});
  await getButton(page, 'Save password').waitFor();
  await captureScreen(page, 'auth-temporary-password');
  await submitNewPassword(page);
  await getButton(page, 'Use Face ID').waitFor();
  await captureScreen(page, 'auth-biometric-opt-in');
  await pressButton(page, 'Use Face ID');
  await waitForHome(page);
  await setControls(page, {biometrics: 'failed'});
  await page.reload();
  await fillField(page, 'Password', 'incorrect');
  await pressButton(page, 'Unlock');
  await getText(page, 'That password is not right.').waitFor();
  await captureScreen(page, 'auth-unlock');
});

test('invitation web pages', async ({page, admin}) => {
  const url = await waitForEmailedLink((await createStaff(admin)).email);
  await page.goto(url);
  await captureScreen(page, 'auth-page-invitation');
  await submitNewPassword(page, 'password123');
  await getText(page, 'too common').waitFor();
  await captureScreen(page, 'auth-page-weak-password');
  await submitNewPassword(page);
  await getText(page, 'You are all set').waitFor();
  await captureScreen(page, 'auth-page-saved');
  await page.goto(url);
  await captureScreen(page, 'auth-page-used-link');
});
