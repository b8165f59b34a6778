import { showCode } from './support/camera';
import { setAirplaneMode } from './support/device';
import { expect, test } from './support/fixtures';
import {
  createVisitorWithPoints,
  getMode,
  getRow,
  getSheet,
  readTicket,
  showTicket,
} from './support/gateDesk';
import { getButton, getText, openTab } from './support/locators';
import { dropNextResponse } from './support/network';

const getCardsDue = (page, count) =>
  page.getByRole('group', { name: `Hand over ${count} gift cards` });

/** Opens a desk in Check-in mode, at a fair with one reserved ticket. */
async function openReception({ scenario, openPhone }) {
  const fair = await scenario.createFair();
  const ticket = await scenario.createTicket(
    await scenario.createSeeker(),
    fair,
  );
  return { desk: await openPhone(await scenario.createFairStaff()), ticket };
}

/** Opens a desk in Exit mode, and scans a visitor who holds 1,150 points. */
async function scanAtExit({ scenario, openPhone }, beforeScan) {
  const fair = await scenario.createFair();
  const visitor = await createVisitorWithPoints(scenario, fair, 1150);
  const desk = await openPhone(await scenario.createFairStaff());
  await getMode(desk, 'Exit').click();
  await beforeScan?.(desk);
  await showTicket(desk, visitor.ticket);
  return { desk, visitor };
}

test('a foreign code is refused and the next ticket checks in with no tap', async ({
  scenario,
  openPhone,
}) => {
  const { desk, ticket } = await openReception({ scenario, openPhone });

  await showCode(desk, 'hello');
  await expect(getText(desk, 'Not a Meguri ticket')).toBeVisible();
  await showTicket(desk, ticket);

  await expect(getText(desk, 'Checked in')).toBeVisible();
  await expect(getText(desk, '1 inside')).toBeVisible();
});

test('a visitor with a dead phone is found in hiragana and checked in by hand', async ({
  scenario,
  openPhone,
}) => {
  const fair = await scenario.createFair();
  const ticket = await scenario.createTicket(
    await scenario.createSeeker(),
    fair,
  );
  await scenario.createVisitor(fair, {
    familyName: '佐藤',
    kana: 'サトウ ハナコ',
  });
  const desk = await openPhone(await scenario.createFairStaff());
  await openTab(desk, 'Visitors');
  await expect(getRow(desk, '佐藤 花子')).toBeVisible();

  await desk.getByRole('searchbox').fill('やまだ');
  await expect(getRow(desk, '佐藤 花子')).toBeHidden();
  await getRow(desk, '山田 花子').click();
  await expect(getSheet(desk)).toContainText('1996');
  await getButton(desk, 'Year matches: check in').click();

  await expect(getText(desk, '+300 points')).toBeVisible();
  expect((await readTicket(scenario, ticket)).status).toBe('checked_in');
});

test('an exit scanned in the wrong mode is undone with its points', async ({
  scenario,
  openPhone,
}) => {
  const { desk, visitor } = await scanAtExit({ scenario, openPhone });

  await getButton(desk, 'Undo this exit').click();

  await expect(getText(desk, 'Exit undone for 山田 花子')).toBeVisible();
  expect((await readTicket(scenario, visitor.ticket)).status).toBe(
    'checked_in',
  );
  expect((await scenario.callApi(visitor, 'GET /points')).balance).toBe(1150);
});

test('an exit whose response is lost still shows its cards on retry', async ({
  scenario,
  openPhone,
}) => {
  const { desk } = await scanAtExit({ scenario, openPhone }, page =>
    dropNextResponse(page, '**/gate/scan'),
  );
  await expect(getText(desk, 'Not confirmed')).toBeVisible();

  await getButton(desk, 'Try again').click();

  await expect(getCardsDue(desk, 2)).toBeVisible();
  await expect(getSheet(desk)).toContainText('1,150');
});

test('a pending handover is completed at another desk, and the first desk is told by whom', async ({
  scenario,
  openPhone,
}) => {
  const { desk, visitor } = await scanAtExit({ scenario, openPhone });
  await expect(getCardsDue(desk, 2)).toBeVisible();
  const otherDesk = await openPhone(
    await scenario.createFairStaff({ display_name: 'Mori' }),
  );

  await openTab(otherDesk, 'Today');
  await getRow(otherDesk, '山田 花子').click();
  await getButton(otherDesk, 'Handed over').click();

  await expect(
    getText(otherDesk, 'Everyone who has left has their cards.'),
  ).toBeVisible();
  await expect(getSheet(desk)).toContainText('Mori handed over 2 cards');
  await expect(getButton(desk, 'Handed over')).toBeHidden();
  expect((await readTicket(scenario, visitor.ticket)).cards_given).toBe(2);
});

test('with two fairs on one date, a ticket is accepted only at its own', async ({
  scenario,
  openPhone,
}) => {
  await scenario.createFair({ title: 'General Fair' });
  const fair = await scenario.createFair({ title: 'Engineer Fair' });
  const ticket = await scenario.createTicket(
    await scenario.createSeeker(),
    fair,
  );
  const desk = await openPhone(await scenario.createFairStaff());

  await getRow(desk, 'General Fair').click();
  await showTicket(desk, ticket);
  await expect(getText(desk, 'This ticket is for another fair')).toBeVisible();
  await getRow(desk, 'General Fair').click();
  await desk.getByRole('radio', { name: 'Engineer Fair' }).click();

  await expect(getText(desk, 'Checked in')).toBeVisible();
});

test('the gate pauses with no connection, and resumes by itself', async ({
  scenario,
  openPhone,
}) => {
  const { desk, ticket } = await openReception({ scenario, openPhone });
  await expect(getText(desk, '0 inside')).toBeVisible();

  await setAirplaneMode(desk, true);
  await expect(getText(desk, 'Scanning is paused')).toBeVisible();
  await showTicket(desk, ticket);
  await expect(
    getText(desk, "No connection. Tickets can't be checked."),
  ).toBeVisible();
  await setAirplaneMode(desk, false);

  await expect(getText(desk, 'Checked in')).toBeVisible();
});
