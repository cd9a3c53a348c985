const playwright = require('@playwright/test');
const {API_URL, createAsset, createMember, registerAdmin} = require('./api');

const {expect} = playwright;

/** Returns a JPEG of coloured rectangles. */
const renderPhoto = async (page, {width, height}) => {
  const dataUrl = await page.evaluate(
    size => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const context = canvas.getContext('2d');
      for (let index = 0; index < 400; index++) {
        context.fillStyle = `hsl(${index * 47} 60% 55%)`;
        context.fillRect(
          (index * 389) % size.width,
          (index * 233) % size.height,
          size.width / 6,
          size.height / 6,
        );
      }
      return canvas.toDataURL('image/jpeg');
    },
    {width, height},
  );
  return Buffer.from(dataUrl.split(',')[1], 'base64');
};

const test = playwright.test.extend({
  // Playwright waits only for the preview, which can be ready before the API.
  apiReadiness: [
    async ({}, provideFixture) => {
      await expect(() => fetch(`${API_URL}/auth/register`)).toPass({
        timeout: 120000,
      });
      await provideFixture();
    },
    {scope: 'worker', auto: true},
  ],

  page: async ({page}, provideFixture) => {
    const uncaughtErrors = [];
    page.on('pageerror', error => uncaughtErrors.push(error.stack));
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },

  /** A second device. */
  otherPage: async ({browser}, provideFixture) => {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },

  /** The Admin of a new organisation with one site and the starter templates. */
  admin: async ({}, provideFixture) => provideFixture(await registerAdmin()),
  /** `supervisor` and `staff` belong to the organisation of `admin`. */
  supervisor: async ({admin}, provideFixture) =>
    provideFixture(
      await createMember(admin, {role: 'supervisor', name: 'Priya Nair'}),
    ),
  staff: async ({admin}, provideFixture) =>
    provideFixture(
      await createMember(admin, {role: 'staff', name: 'Sam Reed'}),
    ),
  photo: async ({page}, provideFixture) =>
    provideFixture(await renderPhoto(page, {width: 640, height: 480})),
  asset: async ({admin, photo}, provideFixture) =>
    provideFixture(await createAsset(admin, photo)),
});

module.exports = {expect, renderPhoto, test};
