import {
  createThread,
  insertMessages,
  launchFromNotification,
  listStoredTexts,
  openSeekerChat,
  submitMessage,
} from './support/chat';
import { setAirplaneMode } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText } from './support/locators';

const RETRY_MARK = 'Not sent. Tap to retry.';

const getHistory = page => page.getByTestId('messages');
const getBubble = (page, text) => getText(getHistory(page), text);

async function openChatAs(openPhone, user, threadId) {
  const phone = await launchFromNotification(openPhone, user, { threadId });
  await expect(getButton(phone, 'Chat options')).toBeVisible();
  return phone;
}

function insertNumberedMessages(scenario, { threadId, staff }, count) {
  const messages = Array.from({ length: count }, (_, index) => ({
    sender: staff,
    text: `Message ${index + 1}`,
  }));
  return insertMessages(scenario, threadId, messages);
}

async function scrollHistory(page, distance) {
  await getHistory(page).hover();
  await page.mouse.wheel(0, distance);
}

async function getSeekerUnreadCount(scenario, seeker) {
  return (await scenario.callApi(seeker, 'GET /threads/unread')).messageCount;
}

test('a message is marked read once the other side displays it', async ({
  scenario,
  openPhone,
}) => {
  const { seeker, staff, threadId } = await createThread(scenario);
  const seekerPhone = await openChatAs(openPhone, seeker, threadId);
  await submitMessage(seekerPhone, 'Hello');

  const staffPhone = await openChatAs(openPhone, staff, threadId);

  await expect(getBubble(staffPhone, 'Hello')).toBeVisible();
  await expect(seekerPhone.getByText(/^Read · /)).toBeVisible();
});

test('a message whose acknowledgement is lost is stored once', async ({
  scenario,
  openPhone,
  backend,
}) => {
  const { seeker, staff } = await createThread(scenario);
  let sendCount = 0;
  // The first send reaches the server, and then the connection drops unanswered.
  function interceptSocket(socket) {
    const server = socket.connectToServer();
    let isMuted = false;
    socket.onMessage(frame => {
      if (frame.includes('message:send')) {
        sendCount += 1;
        isMuted = sendCount === 1;
      }
      server.send(frame);
    });
    server.onMessage(frame => (isMuted ? socket.close() : socket.send(frame)));
  }
  const phone = await openPhone(seeker, {
    beforeLaunch: page =>
      page.routeWebSocket(
        `${backend.apiUrl.replace('http', 'ws')}/**`,
        interceptSocket,
      ),
  });
  await openSeekerChat(phone);

  await submitMessage(phone, 'Hello');

  await expect.poll(() => sendCount).toBeGreaterThan(1);
  await expect(getBubble(phone, 'Hello')).toHaveCount(1);
  await expect(getText(phone, RETRY_MARK)).toBeHidden();
  expect(await listStoredTexts(scenario)).toEqual(['Hello']);
  expect(await scenario.callApi(staff, 'GET /threads/unread')).toMatchObject({
    messageCount: 1,
  });
});

test('messages queued offline survive a restart and arrive in order', async ({
  scenario,
  openPhone,
}) => {
  const { seeker } = await createThread(scenario);
  const phone = await openPhone(seeker);
  await openSeekerChat(phone);
  await setAirplaneMode(phone, true);
  for (const text of ['A', 'B', 'C']) await submitMessage(phone, text);
  await expect(getText(phone, RETRY_MARK)).toHaveCount(3);

  await phone.reload();
  await openSeekerChat(phone);
  await expect(getText(phone, RETRY_MARK)).toHaveCount(3);
  await setAirplaneMode(phone, false);

  await expect.poll(() => listStoredTexts(scenario)).toEqual(['A', 'B', 'C']);
  await expect(getText(phone, RETRY_MARK)).toHaveCount(0);
  await expect(getBubble(phone, /^[ABC]$/)).toHaveCount(3);
});

test('messages from before and after a reconnect each appear once', async ({
  scenario,
  openPhone,
  backend,
}) => {
  const { seeker, staff, threadId } = await createThread(scenario);
  const seekerPhone = await openChatAs(openPhone, seeker, threadId);
  const staffPhone = await openChatAs(openPhone, staff, threadId);
  await backend.stopApi();
  await setAirplaneMode(seekerPhone, true);
  await backend.startApi();

  await submitMessage(staffPhone, 'Before');
  await expect.poll(() => listStoredTexts(scenario)).toEqual(['Before']);
  await setAirplaneMode(seekerPhone, false);
  await expect(getBubble(seekerPhone, 'Before')).toBeVisible();
  await submitMessage(staffPhone, 'After');

  await expect(getBubble(seekerPhone, 'After')).toHaveCount(1);
  await expect(getBubble(seekerPhone, 'Before')).toHaveCount(1);
});

test('Enter confirms an IME conversion without sending', async ({
  scenario,
  openPhone,
}) => {
  const { seeker, threadId } = await createThread(scenario);
  const phone = await openChatAs(openPhone, seeker, threadId);
  const session = await phone.context().newCDPSession(phone);
  await getField(phone, 'Message').focus();

  for (const text of ['め', 'めんせつ', '面接']) {
    await session.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await session.send('Input.dispatchKeyEvent', {
    type: 'rawKeyDown',
    key: 'Enter',
    windowsVirtualKeyCode: 229,
  });
  await session.send('Input.insertText', { text: '面接' });

  await expect(getField(phone, 'Message')).toHaveValue('面接');
  await expect(getText(phone, 'Start the conversation')).toBeVisible();
});

test('1,000 code points with an emoji are sent whole', async ({
  scenario,
  openPhone,
}) => {
  const { seeker, threadId } = await createThread(scenario);
  const phone = await openChatAs(openPhone, seeker, threadId);
  const text = `${'あ'.repeat(999)}😀`;

  await submitMessage(phone, text);

  await expect.poll(() => listStoredTexts(scenario)).toEqual([text]);
});

test('a company cannot write between a block and an unblock', async ({
  scenario,
  openPhone,
}) => {
  const { seeker, staff, threadId } = await createThread(scenario);
  const seekerPhone = await openChatAs(openPhone, seeker, threadId);
  const staffPhone = await openChatAs(openPhone, staff, threadId);
  const sheet = seekerPhone.getByRole('dialog');

  await getButton(seekerPhone, 'Chat options').click();
  await getButton(sheet, 'Block').click();
  await expect(getText(sheet, 'Block this company?')).toBeVisible();
  await getButton(sheet, 'Block').click();

  await expect(
    getText(staffPhone, 'This candidate is not accepting messages.'),
  ).toBeVisible();
  await expect(getField(staffPhone, 'Message')).toBeHidden();

  await getButton(seekerPhone, 'Unblock').click();
  await getButton(sheet, 'Unblock').click();
  await submitMessage(staffPhone, 'Welcome back');

  await expect(getBubble(seekerPhone, 'Welcome back')).toBeVisible();
});

test('a report reaches the organizer with its reason and comment', async ({
  scenario,
  openPhone,
}) => {
  const { seeker, threadId } = await createThread(scenario);
  const phone = await openChatAs(openPhone, seeker, threadId);

  await getButton(phone, 'Chat options').click();
  await getButton(phone, 'Report this chat').click();
  await phone.getByRole('radio', { name: 'Spam' }).click();
  await getField(phone, 'What happened (optional)').fill('Daily adverts');
  await getButton(phone, 'Send report').click();

  await expect(getText(phone, 'Report sent to the organizer')).toBeVisible();
  expect(
    await scenario.query('SELECT reason, comment FROM thread_reports'),
  ).toEqual([{ reason: 'spam', comment: 'Daily adverts' }]);
});

test('an open chat drops its messages when the seeker is deleted', async ({
  scenario,
  openPhone,
}) => {
  const { seeker, staff, threadId } = await createThread(scenario);
  await insertMessages(scenario, threadId, [{ sender: seeker, text: 'Hello' }]);
  const phone = await openChatAs(openPhone, staff, threadId);
  await expect(getBubble(phone, 'Hello')).toBeVisible();

  await scenario.callApi(seeker, 'DELETE /me');

  await expect(getText(phone, 'This chat has ended')).toBeVisible();
  await expect(getText(phone, 'Hello')).toBeHidden();
});

test('a 5,000-message chat pages backwards and renders only nearby rows', async ({
  scenario,
  openPhone,
}) => {
  const thread = await createThread(scenario);
  await insertNumberedMessages(scenario, thread, 5000);
  const phone = await openChatAs(openPhone, thread.seeker, thread.threadId);
  await expect(getBubble(phone, 'Message 5000')).toBeInViewport();

  await expect(async () => {
    await scrollHistory(phone, -600);
    await expect(getBubble(phone, 'Message 4900')).toBeVisible({
      timeout: 300,
    });
  }).toPass({ intervals: [0] });

  expect(await getBubble(phone, /^Message \d+$/).count()).toBeLessThan(60);
});

test('the chat follows a long incoming message to its end', async ({
  scenario,
  openPhone,
}) => {
  const thread = await createThread(scenario);
  await insertNumberedMessages(scenario, thread, 30);
  const phone = await openChatAs(openPhone, thread.seeker, thread.threadId);
  const staffPhone = await openChatAs(openPhone, thread.staff, thread.threadId);

  await submitMessage(staffPhone, 'あ'.repeat(900));
  await submitMessage(staffPhone, 'The end');

  await expect(getBubble(phone, 'The end')).toBeInViewport();
  await expect(getBubble(staffPhone, 'The end')).toBeInViewport();
});

test('a message that arrives out of view stays unread until it is shown', async ({
  scenario,
  openPhone,
}) => {
  const thread = await createThread(scenario);
  const { seeker, staff, threadId } = thread;
  await insertNumberedMessages(scenario, thread, 39);
  const phone = await openChatAs(openPhone, seeker, threadId);
  const staffPhone = await openChatAs(openPhone, staff, threadId);
  const latestButton = getButton(phone, 'Go to the latest message');
  await scrollHistory(phone, -900);
  await expect(latestButton).toBeVisible();

  await submitMessage(staffPhone, 'Newest');
  await expect(phone.getByRole('img', { name: '1 unread' })).toBeVisible();
  expect(await getSeekerUnreadCount(scenario, seeker)).toBe(1);
  await latestButton.click();

  await expect(getBubble(phone, 'Newest')).toBeInViewport();
  await expect.poll(() => getSeekerUnreadCount(scenario, seeker)).toBe(0);
});
