import { getSheetButton, signInByMail } from './support/account';
import {
  createThread,
  launchFromNotification,
  listNotifications,
  submitMessage,
  tapNotification,
} from './support/chat';
import { getDateInDays } from './support/createScenario';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, openTab } from './support/locators';

/** Resolves once the phone's socket has been accepted. */
async function openConnectedPhone(openPhone, scenario, user) {
  const phone = await openPhone(user);
  await expect
    .poll(() =>
      scenario.query(
        'SELECT 1 FROM sessions WHERE user_id = $1 AND cardinality(socket_ids) > 0',
        [user.userId],
      ),
    )
    .toHaveLength(1);
  return phone;
}

test('a new message raises a notification that opens its chat', async ({
  scenario,
  openPhone,
}) => {
  const { seeker, staff, threadId } = await createThread(scenario);
  const phone = await openConnectedPhone(openPhone, scenario, seeker);
  const staffPhone = await launchFromNotification(openPhone, staff, {
    threadId,
  });

  await submitMessage(staffPhone, 'Hello');
  await expect.poll(() => listNotifications(phone)).toHaveLength(1);
  const [{ data }] = await listNotifications(phone);
  await tapNotification(phone, data);

  await expect(getText(phone, 'Hello')).toBeVisible();
});

test("a phone's next user gets nothing of the previous one", async ({
  scenario,
  openPhone,
}) => {
  const { seeker, staff, threadId } = await createThread(scenario);
  const phone = await launchFromNotification(openPhone, seeker, { threadId });
  await getField(phone, 'Message').fill('Private draft');
  await getButton(phone, 'Back').click();
  await openTab(phone, 'My page');
  await getButton(phone, 'Sign out').click();
  await getSheetButton(phone, 'Sign out').click();
  await signInByMail(phone, scenario, (await scenario.createSeeker()).email);
  const staffPhone = await launchFromNotification(openPhone, staff, {
    threadId,
  });

  await submitMessage(staffPhone, 'For the first user');
  await expect.poll(() => scenario.listPushes(seeker)).toHaveLength(1);

  await openTab(phone, 'Messages');
  await expect(getText(phone, 'No messages yet')).toBeVisible();
  expect(await listNotifications(phone)).toEqual([]);
  expect(await phone.evaluate(() => JSON.stringify(localStorage))).not.toMatch(
    new RegExp(`Private draft|${threadId}|${seeker.userId}`),
  );
});

test('a cancelled fair marks the bell until the notice is seen', async ({
  scenario,
  openPhone,
  backend,
}) => {
  const seeker = await scenario.createSeeker();
  const fair = await scenario.createFair({ date: getDateInDays(20) });
  await scenario.createTicket(seeker, fair);
  const phone = await openConnectedPhone(openPhone, scenario, seeker);

  await scenario.query("UPDATE fairs SET status = 'cancelled'");
  backend.enqueueTask('reservations.tasks.cancel_tickets_of_cancelled_fairs');
  await getButton(phone, 'Notices, unread').click();
  await expect(getText(phone, 'New')).toBeVisible();
  await getButton(phone, 'Back').click();

  await expect(getButton(phone, 'Notices')).toBeVisible();
});
