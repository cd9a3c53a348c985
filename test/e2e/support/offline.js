const {API_URL} = require('./api');
const {getButton} = require('./app');

const waitUntilSynced = page => getButton(page, 'Sync: Up to date').waitFor();

/** Makes the server appear to refuse each POST to `path`, until `page.unrouteAll()`. */
const refusePosts = (
  page,
  path,
  {status = 403, code = 'permission_denied'} = {},
) =>
  page.route(
    url => url.port === new URL(API_URL).port && url.pathname === path,
    route =>
      route.request().method() === 'POST'
        ? route.fulfill({
            status,
            json: {
              code,
              message: 'Refused.',
              fieldErrors: {},
            },
          })
        : route.fallback(),
  );

/** The server handles the next request to `urlPattern`, but its response does not reach the app. */
const dropNextResponse = (page, urlPattern) =>
  page.route(
    urlPattern,
    async route => {
      await route.fetch();
      await route.abort();
    },
    {times: 1},
  );

module.exports = {dropNextResponse, refusePosts, waitUntilSynced};
