import { listDeviceCalls } from './device';
import { expect } from './fixtures';
import { getButton, getField, openTab } from './locators';

/** Opens a thread by interest, between a new seeker and a new company. */
export async function createThread(scenario, { seeker, company: row } = {}) {
  const fair = await scenario.createFair();
  const company = await scenario.createExhibitor(fair, row);
  const staff = await scenario.createCompanyStaff(company);
  const member = seeker ?? (await scenario.createSeeker());
  const { threadId } = await scenario.callApi(
    member,
    `POST /companies/${company.id}/interest`,
  );
  return { fair, company, staff, seeker: member, threadId };
}

/**
 * Appends history by SQL, with no live event. Each of `messages` is
 * `{ sender, text, sentAt? }`; `unreadCount` is the seeker's.
 */
export async function insertMessages(
  scenario,
  threadId,
  messages,
  { unreadCount = 0 } = {},
) {
  const rows = messages.map(({ sender, text, sentAt = new Date() }, index) => ({
    position: index + 1,
    sender_id: sender.userId,
    side: sender.role === 'seeker' ? 'seeker' : 'company',
    text,
    sent_at: sentAt,
  }));
  await scenario.query(
    `INSERT INTO messages (id, thread_id, sequence, sender_id, side, text, client_id, sent_at)
     SELECT gen_random_uuid(), threads.id, last_sequence + position, sender_id, side, text, gen_random_uuid(), sent_at
     FROM threads, json_to_recordset($2)
       AS (position int, sender_id uuid, side text, text text, sent_at timestamptz)
     WHERE threads.id = $1`,
    [threadId, JSON.stringify(rows)],
  );
  await scenario.query(
    `UPDATE threads SET last_sequence = last_sequence + $2, unread_seeker = $3,
       read_sequence_seeker = last_sequence + $2 - $3,
       read_sequence_company = last_sequence + $2,
       last_message_at = $4, last_activity_at = $4
     WHERE id = $1`,
    [threadId, rows.length, unreadCount, rows.at(-1).sent_at],
  );
}

export async function listStoredTexts(scenario) {
  const rows = await scenario.query(
    'SELECT text FROM messages ORDER BY sequence',
  );
  return rows.map(row => row.text);
}

export async function openSeekerChat(page, companyName = 'Nagara Systems') {
  await openTab(page, 'Messages');
  await page.getByRole('button', { name: companyName }).click();
  await expect(getButton(page, 'Chat options')).toBeVisible();
}

export function tapNotification(page, data) {
  return page.evaluate(detail => {
    window.dispatchEvent(new CustomEvent('notificationtap', { detail }));
  }, data);
}

/** Starts the app as a tap on a notification with `data` does. */
export function launchFromNotification(openPhone, user, data) {
  return openPhone(user, {
    beforeLaunch: page =>
      page.addInitScript(launchData => {
        window.meguriLaunchNotification = launchData;
      }, data),
  });
}

export async function listNotifications(page) {
  return (await listDeviceCalls(page, 'presentNotification')).flat();
}

export async function submitMessage(page, text) {
  await getField(page, 'Message').fill(text);
  await getButton(page, 'Send').click();
}
