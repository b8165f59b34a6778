import { expect } from '../support/fixtures';
import defineGallery from '../support/gallery';
import { getButton, getText } from '../support/locators';

defineGallery('recovery', async ({ scenario, openPhone, capture, texts }) => {
  const seeker = await scenario.createSeeker();
  await scenario.createTicket(seeker, await scenario.createFair());
  const phone = await openPhone(seeker);
  await expect(getButton(phone, texts.ticket.title)).toBeVisible();

  // React logs the error that the boundary catches.
  phone.removeAllListeners('console');
  await phone.route('**/fairs', route =>
    route.fulfill({
      headers: { 'Access-Control-Allow-Origin': '*' },
      json: { fairs: [null] },
    }),
  );
  await phone.reload();
  await expect(getText(phone, texts.recovery.title)).toBeVisible();
  await capture(phone, 'recovery');

  await getButton(phone, texts.ticket.title).click();
  await capture(phone, 'recovery-ticket');
});
