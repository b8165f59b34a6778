import { getJapanDate } from '../../utils/japanTime';
import captureLoadingStates from '../support/captureLoadingStates';
import {
  createThread,
  insertMessages,
  launchFromNotification,
} from '../support/chat';
import { getDateInDays } from '../support/createScenario';
import { setAirplaneMode } from '../support/device';
import { expect } from '../support/fixtures';
import defineGallery from '../support/gallery';
import { getButton, getField, getText, openTab } from '../support/locators';

const SAMPLES = {
  en: {
    fairTitle: 'Tokai Job-Change Fair, Winter',
    venueName: 'Meieki Hall',
    staffNames: ['Kato, HR', 'Mori, Engineering'],
    companyNames: [
      'Nagara Systems',
      'Kisogawa Precision Aerospace Components Co',
      'Suzuka Mobility',
      'Ise Bay Logistics',
      'Mino Ceramics',
    ],
    conversation: [
      'Thank you for stopping by our booth today.',
      'Would you like to visit the Gifu office next week and meet the team?',
      "Yes, I'd love to. Is Thursday afternoon possible?",
      'Thursday at 14:00 works for us. I will show you around.',
    ],
    reply: 'Great, see you then.',
    offer: 'We have opened a new position in quality assurance. Shall we talk?',
    question: 'Is remote work possible after the training period?',
  },
  ja: {
    fairTitle: '東海転職フェア 冬',
    venueName: '名駅ホール',
    staffNames: ['人事部 加藤', '開発部 森'],
    companyNames: [
      '株式会社長良システムズ',
      '木曽川プレシジョン・エアロスペース・コンポーネンツ・ホールディングス中部株式会社',
      '鈴鹿モビリティ株式会社',
      '伊勢湾ロジスティクス株式会社',
      '美濃セラミックス株式会社',
    ],
    conversation: [
      '本日はブースにお立ち寄りいただき、ありがとうございました。',
      'よろしければ来週、岐阜オフィスの見学にいらっしゃいませんか？',
      'ぜひお伺いしたいです。木曜日の午後はいかがでしょうか。',
      '木曜日の14時でお待ちしております。当日は私がご案内します。',
    ],
    reply: '承知しました。よろしくお願いいたします。',
    offer:
      '品質保証のポジションで新たに募集を始めました。一度お話しできませんか？',
    question: '研修のあとはリモート勤務も可能でしょうか。',
  },
};

const getTimeToday = time => `${getJapanDate()}T${time}:00+09:00`;

async function createConversation(scenario, sample) {
  const fair = await scenario.createFair({
    title: sample.fairTitle,
    venue_name: sample.venueName,
  });
  const company = await scenario.createExhibitor(fair, {
    name: sample.companyNames[0],
    exhibit: { booth_no: 'A-15' },
  });
  const [staff, colleague] = await Promise.all(
    sample.staffNames.map(name =>
      scenario.createCompanyStaff(company, { display_name: name }),
    ),
  );
  const seeker = await scenario.createVisitor(fair);
  const { threadId } = await scenario.recordInterview(seeker, company);
  await scenario.query('UPDATE interviews SET scanned_at = $1', [
    getTimeToday('10:20'),
  ]);
  const senders = [staff, staff, seeker, colleague];
  const times = ['10:30', '10:31', '10:34', '10:36'];
  const messages = sample.conversation.map((text, index) => ({
    sender: senders[index],
    text,
    sentAt: getTimeToday(times[index]),
  }));
  await insertMessages(scenario, threadId, messages, { unreadCount: 1 });
  return { fair, seeker, staff, threadId };
}

defineGallery('chat', async fixtures => {
  const { scenario, openPhone, capture, texts, language } = fixtures;
  const sample = SAMPLES[language];
  const { seeker, staff, threadId } = await createConversation(
    scenario,
    sample,
  );
  const phone = await launchFromNotification(openPhone, seeker, { threadId });
  const sheet = phone.getByRole('dialog');
  const input = getField(phone, texts.chat.inputLabel);
  await expect(getText(phone, sample.conversation[3])).toBeVisible();
  await input.fill(sample.reply);
  await capture(phone, 'chat');

  await input.fill(sample.offer.repeat(60).slice(0, 1003));
  await capture(phone, 'chat-too-long');

  await getButton(phone, texts.chat.menu).click();
  await capture(phone, 'chat-menu');
  await getButton(phone, texts.chat.report.title).click();
  await phone.getByRole('radio').nth(1).click();
  await capture(phone, 'chat-report');
  await getButton(phone, texts.chat.report.submit).click();
  await expect(getText(phone, texts.chat.report.done)).toBeVisible();
  await expect(getText(phone, texts.chat.report.done)).toBeHidden();

  await getButton(phone, texts.chat.menu).click();
  await getButton(sheet, texts.chat.block.label).click();
  await capture(phone, 'chat-block');
  await getButton(sheet, texts.common.cancel).click();

  await setAirplaneMode(phone, true);
  await input.fill(sample.reply);
  await getButton(phone, texts.chat.send).click();
  await expect(getText(phone, texts.chat.notSent)).toBeVisible();
  await capture(phone, 'chat-offline');

  const staffPhone = await launchFromNotification(openPhone, staff, {
    threadId,
  });
  await expect(getText(staffPhone, sample.conversation[3])).toBeVisible();
  await capture(staffPhone, 'chat-staff');

  await scenario.callApi(seeker, `PUT /threads/${threadId}/block`);
  await expect(getText(staffPhone, texts.chat.blocked.company)).toBeVisible();
  await capture(staffPhone, 'chat-staff-blocked');

  await setAirplaneMode(phone, false);
  const refusalMark = phone.getByText(texts.errors.thread_blocked);
  await expect(refusalMark).toBeVisible();
  await capture(phone, 'chat-blocked');
  await refusalMark.click();
  await capture(phone, 'chat-refused');
  await phone.close();

  await scenario.callApi(seeker, 'DELETE /me');
  await expect(getText(staffPhone, texts.chat.closedTitle)).toBeVisible();
  await capture(staffPhone, 'chat-staff-closed');
});

defineGallery('messages', async fixtures => {
  const { scenario, openPhone, capture, texts, language } = fixtures;
  const sample = SAMPLES[language];
  const { seeker } = await createConversation(scenario, sample);
  const [busyThread, askedThread] = await Promise.all(
    sample.companyNames
      .slice(1)
      .map(name => createThread(scenario, { seeker, company: { name } })),
  );
  const offers = Array.from({ length: 120 }, () => ({
    sender: busyThread.staff,
    text: sample.offer,
    sentAt: getDateInDays(-1),
  }));
  await insertMessages(scenario, busyThread.threadId, offers, {
    unreadCount: 120,
  });
  await insertMessages(scenario, askedThread.threadId, [
    { sender: seeker, text: sample.question, sentAt: getDateInDays(-12) },
  ]);
  await scenario.query(
    'UPDATE threads SET last_activity_at = $1, created_at = $1 WHERE last_sequence = 0',
    [getDateInDays(-3)],
  );
  await scenario.query('UPDATE threads SET created_at = $1 WHERE id = $2', [
    getDateInDays(-30),
    busyThread.threadId,
  ]);
  const openList = page => openTab(page, texts.tabs.messages);
  const openChat = async (page, index) => {
    await openList(page);
    await page
      .getByRole('button', { name: sample.companyNames[index] })
      .click();
  };

  const phone = await openPhone(seeker);
  await openChat(phone, 3);
  await expect(getText(phone, texts.chat.emptyTitle)).toBeVisible();
  await capture(phone, 'chat-empty');
  await getField(phone, texts.chat.inputLabel).fill(sample.question);
  await getButton(phone, texts.common.back).click();
  await capture(phone, 'messages');

  await setAirplaneMode(phone, true);
  await capture(phone, 'messages-offline');
  await setAirplaneMode(phone, false);

  await openChat(phone, 1);
  await phone.getByTestId('messages').hover();
  await phone.mouse.wheel(0, -500);
  await expect(getButton(phone, texts.chat.showLatest)).toBeVisible();
  await capture(phone, 'chat-history');
  await phone.close();

  await captureLoadingStates(fixtures, {
    name: 'chat',
    user: seeker,
    path: '/threads/.+/messages',
    openScreen: page => openChat(page, 0),
  });
  await captureLoadingStates(fixtures, {
    name: 'messages',
    user: seeker,
    path: '/threads',
    openScreen: openList,
  });

  const newPhone = await openPhone(await scenario.createSeeker());
  await openList(newPhone);
  await expect(getText(newPhone, texts.threads.emptyBody)).toBeVisible();
  await capture(newPhone, 'messages-empty');
});

defineGallery('notices', async fixtures => {
  const { scenario, openPhone, capture, texts, language } = fixtures;
  const { seeker, fair, threadId } = await createConversation(
    scenario,
    SAMPLES[language],
  );
  await scenario.callApi(seeker, 'PATCH /me', { language });
  const openList = page =>
    page.getByRole('button', { name: texts.notices.title }).click();

  await captureLoadingStates(fixtures, {
    name: 'notices',
    user: seeker,
    path: '/notices',
    openScreen: openList,
  });

  const phone = await openPhone(seeker);
  await openList(phone);
  await expect(getText(phone, texts.notices.emptyTitle)).toBeVisible();
  await capture(phone, 'notices-empty');

  const ageInDaysByKind = {
    new_message: 0,
    reminder: 1,
    exhibitors_published: 14,
    fair_date_changed: 20,
    fair_cancelled: 60,
  };
  for (const [kind, ageInDays] of Object.entries(ageInDaysByKind)) {
    const createdAt = `${getDateInDays(-ageInDays)}T10:36:00+09:00`;
    await scenario.insertRow('notices', {
      user_id: seeker.userId,
      kind,
      deduplication_key: kind,
      created_at: createdAt,
      read_at: ageInDays > 1 ? createdAt : null,
      ...(ageInDays === 0 ? { thread_id: threadId } : { fair_id: fair.id }),
    });
  }
  await phone.reload();
  await openList(phone);
  await expect(getText(phone, texts.notices.new)).toHaveCount(2);
  await capture(phone, 'notices');

  await setAirplaneMode(phone, true);
  await capture(phone, 'notices-offline');
});
