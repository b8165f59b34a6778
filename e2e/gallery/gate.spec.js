import { hideCode, showCode } from '../support/camera';
import { getDateInDays } from '../support/createScenario';
import { setAirplaneMode } from '../support/device';
import { expect } from '../support/fixtures';
import defineGallery from '../support/gallery';
import {
  createVisitorWithPoints,
  getMode,
  getRow,
  getSheet,
  showTicket,
} from '../support/gateDesk';
import { getButton, getText, openTab } from '../support/locators';
import { failRequests } from '../support/network';

const CONTENT = {
  en: {
    title: 'Tokai Job-Change Fair, Winter',
    engineerTitle: 'Tokai Engineer Fair for Automotive, Aerospace and Software',
    venue: 'Meieki Hall',
    staffName: 'Mori',
  },
  ja: {
    title: '東海転職フェア 冬',
    engineerTitle:
      '東海エンジニア転職フェア 自動車・航空宇宙・ソフトウェア特集',
    venue: '名駅ホール',
    staffName: '森',
  },
};

const PEOPLE = [
  ['山田', '花子', 'ヤマダ ハナコ'],
  ['佐藤', '健', 'サトウ ケン'],
  ['鈴木', '美咲', 'スズキ ミサキ'],
  ['伊藤', '大輔', 'イトウ ダイスケ'],
  ['加藤', '由紀', 'カトウ ユキ'],
  [
    'Oliveira Nakamura',
    'Maria Fernanda',
    'オリベイラ ナカムラ マリア フェルナンダ',
  ],
].map(([familyName, givenName, kana]) => ({ familyName, givenName, kana }));

// From half an hour before opening.
const ARRIVALS_PER_HALF_HOUR = [38, 142, 118, 74, 51, 22, 0, 46, 63, 35, 19];

async function createFairDay({ scenario, language }) {
  const { title, venue, staffName } = CONTENT[language];
  return {
    fair: await scenario.createFair({ title, venue_name: venue }),
    staff: await scenario.createFairStaff({
      display_name: staffName,
      language,
    }),
  };
}

/** Fills the fair with visitors, exits, interviews and no-shows. */
async function insertCrowd(scenario, fair) {
  const company = await scenario.createExhibitor(fair);
  await scenario.query(
    `WITH crowd AS (
       SELECT gen_random_uuid() AS id, row_number() OVER () AS position,
         ($2 || ' 09:00+09')::timestamptz + bucket * interval '30 minutes' AS arrived_at
       FROM unnest($3::int[]) WITH ORDINALITY AS buckets (total, bucket),
         generate_series(1, total)
       UNION ALL
       SELECT gen_random_uuid(), position, NULL FROM generate_series(1001, 1190) AS position
     ), new_users AS (
       INSERT INTO users (id, email) SELECT id, id || '@example.com' FROM crowd
     ), new_entries AS (
       INSERT INTO point_entries (user_id, fair_id, reason, points)
       SELECT id, $1, 'reserved_visit', 600 FROM crowd WHERE position % 3 > 0
     ), new_interviews AS (
       INSERT INTO interviews (fair_id, company_id, user_id, booth_no, profile_snapshot, points_added)
       SELECT $1, $4, id, 'A-1', '{}', 100 FROM crowd WHERE position <= 574
     )
     INSERT INTO reservations (user_id, fair_id, ticket_number, status, walk_in,
       checked_in_at, cards_due, cards_given, created_at)
     SELECT id, $1, (100000 + position)::text,
       CASE WHEN arrived_at IS NULL THEN 'reserved'
         WHEN position <= 196 THEN 'exited' ELSE 'checked_in' END,
       position % 9 = 0, arrived_at, (position <= 171)::int, (position <= 171)::int,
       now() - interval '9 days'
     FROM crowd`,
    [fair.id, getDateInDays(0), ARRIVALS_PER_HALF_HOUR, company.id],
  );
}

async function reserveTicket(scenario, fair, profile) {
  return scenario.createTicket(await scenario.createSeeker(profile), fair);
}

async function createExitedVisitor(scenario, fair, points, profile) {
  const { ticket } = await createVisitorWithPoints(
    scenario,
    fair,
    points,
    profile,
  );
  return { ticket, scan: await scenario.scanAtGate(ticket, 'exit') };
}

/** Returns a function that waits for a text, clears the camera and captures. */
function createCapturer(phone, capture) {
  return async (text, name) => {
    await expect(getText(phone, text).first()).toBeVisible();
    await hideCode(phone);
    await capture(phone, name);
  };
}

defineGallery('gate check-in', async fixtures => {
  const { scenario, openPhone, capture, texts } = fixtures;
  const { fair, staff } = await createFairDay(fixtures);
  await insertCrowd(scenario, fair);
  const laterFair = await scenario.createFair({
    title: CONTENT[fixtures.language].engineerTitle,
    date: getDateInDays(14),
  });
  const phone = await openPhone(staff);
  const captureOn = createCapturer(phone, capture);
  await captureOn(texts.gate.prompts.check_in.title, 'gate-ready');

  await showTicket(phone, await reserveTicket(scenario, fair, PEOPLE[0]));
  await captureOn(texts.gate.accepted.check_in, 'gate');

  await getButton(phone, texts.gate.undo).click();
  await captureOn(texts.undoScan.check_in.title, 'gate-undo');
  await getButton(phone, texts.common.cancel).click();

  await showTicket(phone, await reserveTicket(scenario, laterFair, PEOPLE[5]));
  await captureOn(texts.errors.wrong_date, 'gate-wrong-date');

  const { ticket } = await createExitedVisitor(scenario, fair, 700, PEOPLE[1]);
  await showTicket(phone, ticket);
  await captureOn(texts.errors.already_exited, 'gate-already-exited');

  const stopFailing = await failRequests(phone, '**/gate/scan');
  await showTicket(phone, await reserveTicket(scenario, fair, PEOPLE[2]));
  await captureOn(texts.gate.unconfirmed, 'gate-unconfirmed');
  await stopFailing();

  await showCode(phone, 'hello');
  await captureOn(texts.errors.invalid_ticket, 'gate-invalid-ticket');

  await getButton(phone, texts.gate.dismissEarlierScan).click();
  await setAirplaneMode(phone, true);
  await captureOn(texts.gate.prompts.offline.title, 'gate-offline');
});

defineGallery('gate exit and recent scans', async fixtures => {
  const { scenario, openPhone, capture, texts } = fixtures;
  const { fair, staff } = await createFairDay(fixtures);
  await insertCrowd(scenario, fair);
  const phone = await openPhone(staff);
  const captureOn = createCapturer(phone, capture);
  await getButton(phone, texts.recentScans.title).click();
  await captureOn(texts.recentScans.emptyTitle, 'recent-scans-empty');
  await getButton(phone, texts.common.back).click();

  await getMode(phone, texts.gate.modes.exit).click();
  await captureOn(texts.gate.prompts.exit.title, 'gate-exit-ready');

  const visitor = await createVisitorWithPoints(
    scenario,
    fair,
    1150,
    PEOPLE[0],
  );
  await showTicket(phone, visitor.ticket);
  await captureOn(texts.handover.pointsHeld, 'gate-exit');

  const [{ id }] = await scenario.query(
    "SELECT id FROM gate_scans WHERE mode = 'exit'",
  );
  await scenario.callApi(staff, `POST /gate/scans/${id}/hand-over`);
  await captureOn(texts.errors.already_handed_over, 'gate-exit-handed-over');
  await getButton(phone, texts.common.done).click();

  await showTicket(
    phone,
    (await scenario.createVisitor(fair, PEOPLE[5])).ticket,
  );
  await captureOn(texts.handover.noCardsBody, 'gate-exit-no-cards');
  await getButton(phone, texts.common.done).click();

  const ticket = await reserveTicket(scenario, fair, PEOPLE[1]);
  await showTicket(phone, ticket);
  await captureOn(texts.gate.refusals.notCheckedIn, 'gate-exit-not-checked-in');

  await scenario.scanAtGate(ticket, 'check_in', staff);
  await getButton(phone, texts.recentScans.title).click();
  await captureOn(texts.gate.accepted.check_in, 'recent-scans');
});

defineGallery('gate fair selection', async fixtures => {
  const { scenario, openPhone, capture, texts, language } = fixtures;
  const { title, engineerTitle, venue } = CONTENT[language];
  await scenario.createFair({ title, date: getDateInDays(6) });
  const staff = await scenario.createFairStaff({ language });
  const phone = await openPhone(staff, { camera: false });
  const captureOn = createCapturer(phone, capture);
  await captureOn(texts.staffFair.noFairTitle, 'gate-no-fair');

  await createFairDay(fixtures);
  await scenario.createFair({
    title: engineerTitle,
    series: 'engineer',
    venue_name: venue,
  });
  await phone.reload();
  await captureOn(texts.staffFair.chooseTitle, 'gate-fair-choice');

  await getRow(phone, engineerTitle).click();
  await captureOn(texts.camera.deniedTitle, 'gate-camera-denied');

  await getRow(phone, engineerTitle).click();
  await captureOn(texts.staffFair.chooseTitle, 'gate-fair-switch');
});

defineGallery('visitors', async fixtures => {
  const { scenario, openPhone, capture, texts } = fixtures;
  const { fair, staff } = await createFairDay(fixtures);
  const phone = await openPhone(staff);
  const captureOn = createCapturer(phone, capture);
  await openTab(phone, texts.tabs.visitors);
  await captureOn(texts.visitors.emptyTitle, 'visitors-empty');

  await reserveTicket(scenario, fair, PEOPLE[5]);
  await createExitedVisitor(scenario, fair, 400, PEOPLE[4]);
  await createExitedVisitor(scenario, fair, 1150, PEOPLE[3]);
  await reserveTicket(scenario, fair, PEOPLE[2]);
  await reserveTicket(scenario, fair, PEOPLE[0]);
  await scenario.createVisitor(fair, PEOPLE[1]);
  await captureOn('佐藤 健', 'visitors');

  await getRow(phone, '山田 花子').click();
  await captureOn(texts.visitors.askBirthYear, 'visitors-confirm');
  await getButton(phone, texts.visitors.actions.check_in).click();
  await captureOn(texts.gate.undo, 'visitors-checked-in');
  await getButton(phone, texts.gate.dismissResult).click();

  await getRow(phone, '伊藤 大輔').click();
  await captureOn(texts.visitors.actions.handover, 'visitors-exited');
  await getButton(phone, texts.common.cancel).click();

  await phone.getByRole('searchbox').fill('たなか');
  await captureOn(texts.common.noMatchesTitle, 'visitors-no-matches');

  await getButton(phone, texts.common.clearFilters).click();
  await setAirplaneMode(phone, true);
  await captureOn('佐藤 健', 'visitors-offline');
});

defineGallery('today', async fixtures => {
  const { scenario, openPhone, capture, texts } = fixtures;
  const { fair, staff } = await createFairDay(fixtures);
  const phone = await openPhone(staff);
  const captureOn = createCapturer(phone, capture);
  await openTab(phone, texts.tabs.today);
  await captureOn(texts.today.noArrivals, 'today-empty');

  await insertCrowd(scenario, fair);
  await createExitedVisitor(scenario, fair, 700, PEOPLE[5]);
  await createExitedVisitor(scenario, fair, 1150, PEOPLE[2]);
  await scenario.query(
    'UPDATE reservations SET checked_in_at = $1 WHERE created_at > now() - $2::interval',
    [`${getDateInDays(0)}T10:10+09:00`, '1 day'],
  );
  await phone.reload();
  await openTab(phone, texts.tabs.today);
  await expect(getRow(phone, '鈴木 美咲')).toBeAttached();
  await captureOn(texts.today.arrivals, 'today');

  await getRow(phone, 'Maria Fernanda').scrollIntoViewIfNeeded();
  await capture(phone, 'today-pending');

  await getRow(phone, '鈴木 美咲').click();
  await expect(getSheet(phone)).toBeVisible();
  await capture(phone, 'today-handover');

  await setAirplaneMode(phone, true);
  await captureOn(texts.common.offlineReason, 'today-handover-offline');
  await getButton(phone, texts.handover.later).click();
  await getText(phone, texts.today.inside).scrollIntoViewIfNeeded();
  await capture(phone, 'today-offline');
});
