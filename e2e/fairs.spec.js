import { getDateInDays } from './support/createScenario';
import { setAirplaneMode } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getText } from './support/locators';
import { dropNextResponse } from './support/network';

const getTicketCode = phone =>
  phone.getByRole('img', { name: 'Ticket QR code' });

async function openConfirmation(phone, fair) {
  await getText(phone, fair.title).click();
  await getButton(phone, 'Reserve').click();
  await expect(getButton(phone, 'Confirm reservation')).toBeVisible();
}

function waitForStoredExhibits(phone) {
  return phone.waitForFunction(() =>
    Object.keys(localStorage).some(key => key.includes('exhibits')),
  );
}

test('a reservation whose response is lost ends on the ticket', async ({
  scenario,
  openPhone,
}) => {
  const fair = await scenario.createFair({ date: getDateInDays(5) });
  const phone = await openPhone(await scenario.createSeeker());
  await openConfirmation(phone, fair);
  await dropNextResponse(phone, '**/reservations');

  await getButton(phone, 'Confirm reservation').click();

  await expect(getTicketCode(phone)).toBeVisible();
});

test('reserving again after cancelling issues a new ticket', async ({
  scenario,
  openPhone,
}) => {
  const fair = await scenario.createFair({ date: getDateInDays(5) });
  const seeker = await scenario.createSeeker();
  await scenario.createTicket(seeker, fair, { ticket_number: '000001' });
  const phone = await openPhone(seeker);
  await getText(phone, fair.title).click();
  await getButton(phone, 'Cancel reservation').click();
  await getButton(phone, 'Yes, cancel it').click();

  await getButton(phone, 'Reserve').click();
  await getButton(phone, 'Confirm reservation').click();

  await expect(getTicketCode(phone)).toBeVisible();
  await expect(phone.getByText(/^Ticket no/)).not.toHaveText(/000 001/);
});

test('a fair reserved on another phone opens offline after a restart', async ({
  scenario,
  openPhone,
}) => {
  const fair = await scenario.createFair({ date: getDateInDays(5) });
  await scenario.createExhibitor(fair);
  const seeker = await scenario.createSeeker();
  const phone = await openPhone(seeker);
  await expect(getText(phone, 'Reservations open')).toBeVisible();
  await scenario.callApi(seeker, 'POST /reservations', { fairId: fair.id });
  await waitForStoredExhibits(phone);

  await setAirplaneMode(phone, true);
  await phone.reload();
  await getText(phone, fair.title).click();

  await expect(getText(phone, '1 exhibitor')).toBeVisible();
  await getButton(phone, 'My ticket').click();
  await expect(getTicketCode(phone)).toBeVisible();
});

test('exhibitors appear at their publication time with no action', async ({
  scenario,
  openPhone,
}) => {
  const publishAt = new Date(Date.now() + 10 * 60 * 1000);
  const fair = await scenario.createFair({
    date: getDateInDays(20),
    exhibitors_publish_at: publishAt,
  });
  await scenario.createExhibitor(fair);
  const phone = await openPhone(await scenario.createSeeker(), {
    beforeLaunch: page => page.clock.install(),
  });
  await getText(phone, fair.title).click();
  await expect(phone.getByText(/^Exhibitors will be announced/)).toBeVisible();

  // The server's clock cannot be advanced, so its publication time moves instead.
  await scenario.query('UPDATE fairs SET exhibitors_publish_at = now()');
  await phone.clock.fastForward('10:05');

  await expect(getText(phone, '1 exhibitor')).toBeVisible();
});

test('"View exhibitors" selects that fair in the existing tabs', async ({
  scenario,
  openPhone,
}) => {
  await scenario.createFair();
  const fair = await scenario.createFair({
    title: 'Gifu Fair',
    date: getDateInDays(5),
  });
  await scenario.createExhibitor(fair, { name: 'Owari Energy' });
  const phone = await openPhone(await scenario.createSeeker());
  await getText(phone, fair.title).click();

  await getText(phone, 'View exhibitors').click();

  await expect(getText(phone, 'Owari Energy')).toBeVisible();
  await expect(phone.getByRole('tablist', { includeHidden: true })).toHaveCount(
    1,
  );
});
