import { setAirplaneMode } from '../support/device';
import createFairSamples from '../support/fairSamples';
import { expect } from '../support/fixtures';
import defineGallery from '../support/gallery';
import { getButton, getText, openTab } from '../support/locators';
import { failRequests, stallRequests } from '../support/network';

const waitForText = (phone, text) =>
  expect(getText(phone, text).first()).toBeVisible();

defineGallery('fair day', async fixtures => {
  const { scenario, openPhone, capture, texts, language } = fixtures;
  const samples = createFairSamples(scenario, language);
  const fair = await samples.createFair('winter', 0);
  const engineerFair = await samples.createFair('engineer', 14);
  await samples.createFair('gifu', 28);
  await samples.createFair('mie', 49);
  const companies = await samples.addExhibitors(fair, 2);
  const seeker = await scenario.createSeeker();
  const staff = await scenario.createFairStaff();
  const ticket = await scenario.createTicket(seeker, fair);
  await scenario.createTicket(seeker, engineerFair);
  const phone = await openPhone(seeker);
  const ticketButton = getButton(phone, texts.ticket.title);
  const backButton = getButton(phone, texts.common.back);

  await expect(ticketButton).toBeVisible();
  await capture(phone, 'fairs-reserved');
  await ticketButton.click();
  await capture(phone, 'ticket');
  await setAirplaneMode(phone, true);
  await waitForText(phone, texts.ticket.offline);
  await capture(phone, 'ticket-offline');
  await setAirplaneMode(phone, false);

  await scenario.scanAtGate(ticket, 'check_in', staff);
  await waitForText(phone, texts.ticket.showAtExit);
  await capture(phone, 'ticket-checked-in');
  await scenario.recordInterview(seeker, companies[0]);
  await phone.reload();
  await expect(phone.getByText(/^400/)).toBeVisible();
  await capture(phone, 'fairs');

  await scenario.recordInterview(seeker, companies[1]);
  const { scanId } = await scenario.scanAtGate(ticket, 'exit', staff);
  await ticketButton.click();
  await waitForText(phone, texts.ticket.collectAtDesk);
  await capture(phone, 'ticket-cards-due');
  await scenario.callApi(staff, `POST /gate/scans/${scanId}/hand-over`);
  await waitForText(phone, texts.ticket.thanks);
  await capture(phone, 'ticket-cards-received');
  await backButton.click();
  await capture(phone, 'fairs-exited');
});

defineGallery('fair day without a ticket', async fixtures => {
  const { scenario, openPhone, capture, texts, language } = fixtures;
  const samples = createFairSamples(scenario, language);
  const fair = await samples.createFair('long', 0, { max_gift_cards: 2 });
  await samples.createFair('engineer', 0, { open_at: '13:00' });
  const phone = await openPhone(await scenario.createSeeker());
  const walkInButton = getButton(phone, texts.fairs.getWalkIn);

  await expect(walkInButton).toBeVisible();
  await capture(phone, 'fairs-two-on-one-date');
  await setAirplaneMode(phone, true);
  await expect(walkInButton).toBeDisabled();
  await capture(phone, 'fairs-offline');
  await setAirplaneMode(phone, false);
  await getText(phone, fair.title).click();
  await expect(walkInButton).toBeEnabled();
  await capture(phone, 'fair-detail-walk-in');
  await walkInButton.click();
  await waitForText(phone, texts.ticket.showWalkIn);
  await capture(phone, 'ticket-walk-in');

  await scenario.query("UPDATE fairs SET status = 'cancelled'");
  await phone.reload();
  await waitForText(phone, texts.fairs.cancelledBody);
  await capture(phone, 'fairs-cancelled');
  await getText(phone, fair.title).click();
  await capture(phone, 'fair-detail-cancelled');
});

defineGallery('reserving', async fixtures => {
  const { scenario, openPhone, capture, texts, language } = fixtures;
  const samples = createFairSamples(scenario, language);
  const fair = await samples.createFair('engineer', 14);
  const laterFair = await samples.createFair('gifu', 28);
  await samples.createFair('mie', 49, { status: 'cancelled' });
  await samples.addSeminars(fair);
  await samples.addExhibitors(fair, 64);
  const seeker = await scenario.createSeeker({ skills: [], summary: '' });
  const phone = await openPhone(seeker);

  await waitForText(phone, fair.title);
  await capture(phone, 'fairs-next');
  await getText(phone, laterFair.title).click();
  await capture(phone, 'fair-detail-unpublished');
  await getButton(phone, texts.common.back).click();
  await getText(phone, fair.title).click();
  await expect(phone.getByText(/64/)).toBeVisible();
  await capture(phone, 'fair-detail');

  await getButton(phone, texts.fairs.reserve).click();
  await capture(phone, 'reservation-confirm');
  const restoreRequests = await failRequests(phone, '**/reservations');
  await getButton(phone, texts.reservationConfirm.submit).click();
  await waitForText(phone, texts.errors.internal_error);
  await capture(phone, 'reservation-confirm-error');
  await restoreRequests();
  await getButton(phone, texts.reservationConfirm.submit).click();
  await getButton(phone, texts.ticket.viewFair).click();
  await capture(phone, 'fair-detail-reserved');
  await getButton(phone, texts.fairDetail.cancel).click();
  await capture(phone, 'fair-detail-cancel-sheet');
});

defineGallery('reservation list', async fixtures => {
  const { scenario, openPhone, capture, texts, language } = fixtures;
  const samples = createFairSamples(scenario, language);
  const seeker = await scenario.createSeeker();
  const phone = await openPhone(seeker);
  async function openReservations() {
    await openTab(phone, texts.tabs.myPage);
    await getText(phone, texts.myPage.reservations).click();
  }

  await waitForText(phone, texts.fairs.emptyTitle);
  await capture(phone, 'fairs-empty');
  await openReservations();
  await waitForText(phone, texts.reservationList.emptyTitle);
  await capture(phone, 'reservations-empty');

  const cancelledFair = await samples.createFair('gifu', 28);
  await scenario.createTicket(seeker, cancelledFair, { status: 'cancelled' });
  await scenario.createTicket(seeker, await samples.createFair('engineer', 14));
  await scenario.createTicket(seeker, await samples.createFair('autumn', -90));
  await phone.reload();
  await openReservations();
  await waitForText(phone, texts.reservationList.past);
  await capture(phone, 'reservations');
  await getText(phone, cancelledFair.title).last().click();
  await waitForText(phone, texts.ticket.cancelled);
  await capture(phone, 'ticket-cancelled');
});

defineGallery('points', async fixtures => {
  const { scenario, openPhone, capture, texts, language } = fixtures;
  const samples = createFairSamples(scenario, language);
  const seeker = await scenario.createSeeker();
  const phone = await openPhone(seeker);
  async function reopenPoints() {
    await phone.reload();
    await openTab(phone, texts.tabs.points);
  }

  await openTab(phone, texts.tabs.points);
  await waitForText(phone, texts.points.guideTitle);
  await capture(phone, 'points-empty');

  const pastFair = await samples.createFair('autumn', -90);
  await scenario.query(
    `INSERT INTO point_entries (user_id, fair_id, reason, points, created_at)
     VALUES ($1, $2, 'reserved_visit', 300, now() - interval '90 days 2 hours'),
            ($1, $2, 'interview', 100, now() - interval '90 days 1 hour'),
            ($1, $2, 'interview', 100, now() - interval '90 days 1 hour'),
            ($1, $2, 'redeemed', -500, now() - interval '90 days')`,
    [seeker.userId, pastFair.id],
  );
  const fair = await samples.createFair('winter', 0);
  const companies = await samples.addExhibitors(fair, 5);
  await scenario.scanAtGate(
    await scenario.createTicket(seeker, fair),
    'check_in',
  );
  for (const company of companies.slice(0, 3)) {
    await scenario.recordInterview(seeker, company);
  }
  await reopenPoints();
  await waitForText(phone, '600');
  await capture(phone, 'points');

  await scenario.recordInterview(seeker, companies[4]);
  await scenario.query('UPDATE fairs SET max_gift_cards = 1');
  await reopenPoints();
  await waitForText(phone, '700');
  await setAirplaneMode(phone, true);
  await waitForText(phone, texts.common.offlineBanner);
  await capture(phone, 'points-capped-offline');
});

defineGallery('fairs and points without data', async fixtures => {
  const { backend, scenario, openPhone, capture, texts } = fixtures;
  const pattern = `${backend.apiUrl}/{fairs,points}*`;
  const seeker = await scenario.createSeeker();
  async function captureTabs(phone, stateName, locator) {
    for (const tabName of ['fairs', 'points']) {
      await openTab(phone, texts.tabs[tabName]);
      await expect(locator.last()).toBeVisible();
      await capture(phone, `${tabName}-${stateName}`);
    }
  }

  const stalledPhone = await openPhone(seeker, {
    beforeLaunch: page => stallRequests(page, pattern),
  });
  const skeleton = stalledPhone.getByLabel(texts.common.loading);
  await captureTabs(stalledPhone, 'skeleton', skeleton);

  const phone = await openPhone(seeker, {
    beforeLaunch: page => failRequests(page, pattern),
  });
  await captureTabs(
    phone,
    'error',
    phone.getByRole('heading', { name: texts.common.loadFailedTitle }),
  );
  await setAirplaneMode(phone, true);
  await captureTabs(
    phone,
    'offline-empty',
    getText(phone, texts.common.offlineTitle),
  );
});
