import { installVirtualCamera } from './camera';

// Chromium logs every refusal and every request made offline as an error.
const NETWORK_LOG = /^Failed to load resource|^WebSocket connection to/;

function buildStorageState(origin, { token, userId, role }) {
  const session = JSON.stringify({ userId, role });
  const localStorage = [
    { name: 'sessionToken', value: token },
    { name: 'persist:root', value: JSON.stringify({ session }) },
  ];
  return { cookies: [], origins: [{ origin, localStorage }] };
}

/** Serves the app's own files offline, as a phone has them installed. */
async function installApp(context, appUrl) {
  await context.route(`${appUrl}/**`, async route => {
    const response = await fetch(route.request().url());
    await route.fulfill({
      status: response.status,
      contentType: response.headers.get('content-type'),
      body: Buffer.from(await response.arrayBuffer()),
    });
  });
  // A dev server's live-reload sockets would restart the app during a test.
  await context.routeWebSocket(`${appUrl.replace('http', 'ws')}/**`, () => {});
}

/** Opens the app in its own browser context, and collects errors in `errors`. */
export default async function launchPhone(
  { browser, backend, errors },
  user,
  {
    language = 'en',
    camera = true,
    viewport = { width: 390, height: 844 },
    beforeLaunch,
  },
) {
  const context = await browser.newContext({
    viewport,
    deviceScaleFactor: 2,
    hasTouch: true,
    locale: language,
    // Far from Japan, so that any use of the phone's zone shows.
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
    permissions: camera ? ['camera'] : [],
    storageState: user ? buildStorageState(backend.appUrl, user) : undefined,
  });
  await installApp(context, backend.appUrl);
  await context.addInitScript(installVirtualCamera);
  await context.addInitScript(apiUrl => {
    window.meguriDevSettings = { apiUrl, showsMenu: false };
  }, backend.apiUrl);

  const page = await context.newPage();
  page.on('pageerror', error => errors.push(error.stack));
  page.on('console', message => {
    if (message.type() === 'error' && !NETWORK_LOG.test(message.text())) {
      errors.push(message.text());
    }
  });
  await beforeLaunch?.(page);
  await page.goto(backend.appUrl);
  return page;
}
