import { setAirplaneMode } from './device';
import { expect } from './fixtures';
import { failRequests, stallRequests } from './network';

/** Captures the skeleton, the error and the offline state of an uncached screen. */
export default async function captureLoadingStates(
  { openPhone, capture, texts, backend },
  { name, user, path, openScreen },
) {
  const pattern = new RegExp(`^${backend.apiUrl}${path}$`);
  const phone = await openPhone(user, {
    beforeLaunch: page => stallRequests(page, pattern),
  });
  const getHeading = title =>
    phone.getByRole('heading', { name: title, exact: true });
  await openScreen(phone);
  await expect(
    phone.getByRole('progressbar', { name: texts.common.loading }),
  ).toBeVisible();
  await capture(phone, `${name}-skeleton`);

  await failRequests(phone, pattern);
  await phone.reload();
  await openScreen(phone);
  await expect(getHeading(texts.common.loadFailedTitle)).toBeVisible();
  await capture(phone, `${name}-error`);

  await setAirplaneMode(phone, true);
  await expect(getHeading(texts.common.offlineTitle)).toBeVisible();
  await capture(phone, `${name}-offline-no-cache`);
  await phone.close();
}
