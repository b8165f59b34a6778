import { signInByMail } from '../support/account';
import { showElement } from '../support/camera';
import {
  listNotifications,
  listStoredTexts,
  openSeekerChat,
  submitMessage,
} from '../support/chat';
import { createEmail, getDateInDays } from '../support/createScenario';
import { listDeviceCalls, setAirplaneMode } from '../support/device';
import { expect, test } from '../support/fixtures';
import { createVisitorWithPoints, getMode } from '../support/gateDesk';
import { getButton, getText, openTab } from '../support/locators';
import { saveProfile } from '../support/profile';
import {
  expectBalance,
  expectTicketStatus,
  getBoothCode,
  getTicketCode,
  sendProfileAtBooth,
} from './steps';

const EXHIBITORS_COMING =
  'Exhibitors will be announced about two weeks before the fair';

async function openBooth({ scenario, openPhone }) {
  const fair = await scenario.createFair();
  const company = await scenario.createExhibitor(fair);
  const staff = await scenario.createCompanyStaff(company);
  return { fair, company, staff, booth: await openPhone(staff) };
}

test('check 1: a new user gets Profile setup, where missing kana is a field error', async ({
  scenario,
  openPhone,
}) => {
  const phone = await openPhone();

  await signInByMail(phone, scenario, createEmail());
  await expect(getText(phone, 'Profile setup')).toBeVisible();
  await saveProfile(phone, { kana: '' });

  await expect(getText(phone, 'Kana is required')).toBeVisible();
});

test('check 2: a fair 20 days ahead shows the notice and no company', async ({
  scenario,
  openPhone,
}) => {
  const fair = await scenario.createFair({ date: getDateInDays(20) });
  const company = await scenario.createExhibitor(fair);
  const phone = await openPhone(await scenario.createSeeker());

  await getText(phone, fair.title).click();
  await expect(getText(phone, EXHIBITORS_COMING)).toBeVisible();
  await getButton(phone, 'Back').click();
  await openTab(phone, 'Companies');

  await expect(getText(phone, EXHIBITORS_COMING)).toBeVisible();
  await expect(phone.getByText(company.name)).toHaveCount(0);
});

test('check 3: once the publish time has passed, the exhibitors are listed', async ({
  scenario,
  openPhone,
}) => {
  const fair = await scenario.createFair({ date: getDateInDays(20) });
  const company = await scenario.createExhibitor(fair);
  const phone = await openPhone(await scenario.createSeeker());
  await getText(phone, fair.title).click();
  await expect(getText(phone, EXHIBITORS_COMING)).toBeVisible();

  await scenario.query('UPDATE fairs SET exhibitors_publish_at = now()');
  await phone.reload();
  await getText(phone, fair.title).click();
  await getText(phone, 'View exhibitors').click();

  await expect(getText(phone, company.name)).toBeVisible();
});

test('check 4: reserving shows a reserved ticket, and a second attempt is blocked', async ({
  scenario,
  openPhone,
}) => {
  const fair = await scenario.createFair({ date: getDateInDays(5) });
  const seeker = await scenario.createSeeker();
  const phone = await openPhone(seeker);

  await getText(phone, fair.title).click();
  await getButton(phone, 'Reserve').click();
  await getButton(phone, 'Confirm reservation').click();
  await expect(getTicketCode(phone)).toBeVisible();
  await expectTicketStatus(phone, 'Reserved');
  await getButton(phone, 'Back').click();

  await expect(getButton(phone, 'Cancel reservation')).toBeVisible();
  await expect(getButton(phone, 'Reserve')).toBeHidden();
  await expect(
    scenario.callApi(seeker, 'POST /reservations', { fairId: fair.id }),
  ).rejects.toThrow('already_reserved');
});

test('check 5: scanning the ticket at check-in gives 300 points', async ({
  scenario,
  openPhone,
}) => {
  const seeker = await scenario.createSeeker();
  await scenario.createTicket(seeker, await scenario.createFair());
  const phone = await openPhone(seeker);
  const desk = await openPhone(await scenario.createFairStaff());
  await getButton(phone, 'My ticket').click();

  await showElement(desk, getTicketCode(phone));

  await expect(getText(desk, 'Checked in')).toBeVisible();
  await expectTicketStatus(phone, 'Checked in');
  await expectBalance(phone, 300, 1);
});

test('check 6: a booth scan sends the profile, opens the chat and makes 400 points', async ({
  scenario,
  openPhone,
}) => {
  const { fair, booth } = await openBooth({ scenario, openPhone });
  const phone = await openPhone(await scenario.createVisitor(fair));
  await getButton(phone, 'Scan booth').click();

  await sendProfileAtBooth(phone, booth);

  await openTab(booth, 'Candidates');
  await getText(booth, '山田 花子').click();
  await expect(
    getText(booth, '製造ラインの日報を自動化しました。'),
  ).toBeVisible();
  await expectBalance(phone, 400, 2);
});

test('check 7: the same booth again is "Already interviewed" and adds no points', async ({
  scenario,
  openPhone,
}) => {
  const { fair, company, booth } = await openBooth({ scenario, openPhone });
  const visitor = await scenario.createVisitor(fair);
  await scenario.recordInterview(visitor, company);
  const phone = await openPhone(visitor);
  await getButton(phone, 'Scan booth').click();

  await sendProfileAtBooth(phone, booth);

  await expect(getText(phone, 'Already interviewed')).toBeVisible();
  await expectBalance(phone, 400, 2);
});

test('check 8: a booth scan before check-in is refused', async ({
  scenario,
  openPhone,
}) => {
  const { fair, booth } = await openBooth({ scenario, openPhone });
  const seeker = await scenario.createSeeker();
  await scenario.createTicket(seeker, fair);
  const phone = await openPhone(seeker);
  await getButton(phone, 'Scan booth').click();

  await showElement(phone, getBoothCode(booth));

  await expect(getText(phone, 'Check in at reception first')).toBeVisible();
});

test('check 9: "I want to hear more" and a message reach HR as unread 1 with a push', async ({
  scenario,
  openPhone,
}) => {
  const { company, staff, booth } = await openBooth({ scenario, openPhone });
  await openTab(booth, 'Candidates');
  const phone = await openPhone(await scenario.createSeeker());

  await openTab(phone, 'Companies');
  await getText(phone, company.name).click();
  await getButton(phone, 'I want to hear more').click();
  await getButton(phone, 'Send profile').click();
  await submitMessage(phone, 'Are you hiring in Gifu?');

  const row = booth.getByRole('button', { name: '山田 花子' });
  await expect(row.getByLabel('1 unread')).toBeVisible();
  await expect.poll(() => scenario.listPushes(staff)).toHaveLength(1);
  await expect.poll(() => listNotifications(booth)).toHaveLength(1);
});

test('check 10: exit at 1,150 points shows 2 cards and leaves 150', async ({
  scenario,
  openPhone,
}) => {
  const fair = await scenario.createFair();
  const visitor = await createVisitorWithPoints(scenario, fair, 1150);
  const phone = await openPhone(visitor);
  const desk = await openPhone(await scenario.createFairStaff());
  await getButton(phone, 'My ticket').click();
  await getMode(desk, 'Exit').click();

  await showElement(desk, getTicketCode(phone));

  await expect(desk.getByLabel('Hand over 2 gift cards')).toBeVisible();
  await getButton(desk, 'Handed over').click();
  await expect(getText(phone, '2 gift cards received')).toBeVisible();
  await expectBalance(phone, 150, 1);
});

test('check 11: in airplane mode the ticket opens from cache and chat queues', async ({
  scenario,
  openPhone,
}) => {
  const fair = await scenario.createFair();
  const company = await scenario.createExhibitor(fair);
  const seeker = await scenario.createSeeker();
  await scenario.createTicket(seeker, fair);
  await scenario.callApi(seeker, `POST /companies/${company.id}/interest`);
  const phone = await openPhone(seeker);
  await expect(getButton(phone, 'My ticket')).toBeVisible();
  await openSeekerChat(phone);

  await setAirplaneMode(phone, true);
  await phone.reload();
  await getButton(phone, 'My ticket').click();
  await expect(getTicketCode(phone)).toBeVisible();
  await expect(
    getText(phone, "You're offline. Your ticket still works."),
  ).toBeVisible();
  await getButton(phone, 'Back').click();
  await openSeekerChat(phone);
  await submitMessage(phone, 'Sent from the basement');
  await expect(getText(phone, 'Not sent. Tap to retry.')).toBeVisible();
  await setAirplaneMode(phone, false);

  await expect(getText(phone, 'Not sent. Tap to retry.')).toBeHidden();
  await expect
    .poll(() => listStoredTexts(scenario))
    .toEqual(['Sent from the basement']);
});

test('check 12: with the camera denied, the scanner explains and opens settings', async ({
  scenario,
  openPhone,
}) => {
  const visitor = await scenario.createVisitor(await scenario.createFair());
  const phone = await openPhone(visitor, { camera: false });

  await getButton(phone, 'Scan booth').click();
  await expect(getText(phone, 'Camera access is off')).toBeVisible();
  await getButton(phone, 'Open settings').click();

  expect(await listDeviceCalls(phone, 'openSettings')).toHaveLength(1);
});
