import { isCameraOn, hideCode, showCode } from './support/camera';
import { bringToForeground, sendToBackground } from './support/device';
import { expect, test as baseTest } from './support/fixtures';
import { getButton, getField, getText, openTab } from './support/locators';
import { dropNextResponse } from './support/network';
import { saveProfile } from './support/profile';

const test = baseTest.extend({
  fair: async ({ scenario }, provide) => provide(await scenario.createFair()),
  company: async ({ scenario, fair }, provide) =>
    provide(await scenario.createExhibitor(fair)),
  visitor: async ({ scenario, fair }, provide) =>
    provide(await scenario.createVisitor(fair)),
});

async function scanBooth(phone, company) {
  await showCode(phone, company.exhibit.interview_code);
  await expect(phone.getByRole('dialog', { name: company.name })).toBeVisible();
  await hideCode(phone);
}

async function sendProfile(phone) {
  await getButton(phone, 'Send profile').click();
  await expect(getField(phone, 'Message')).toBeVisible();
}

async function listInterviewedIds(scenario) {
  const rows = await scenario.query(
    'SELECT company_id FROM interviews ORDER BY scanned_at',
  );
  return rows.map(row => row.company_id);
}

test('going back from the chat scans the next booth', async ({
  scenario,
  fair,
  company,
  visitor,
  openPhone,
}) => {
  const nextCompany = await scenario.createExhibitor(fair, {
    name: 'Owari Energy',
  });
  const phone = await openPhone(visitor);
  await getButton(phone, 'Scan booth').click();
  await scanBooth(phone, company);
  await sendProfile(phone);
  await expect.poll(() => isCameraOn(phone)).toBe(false);

  await getButton(phone, 'Back').click();
  await scanBooth(phone, nextCompany);
  await sendProfile(phone);

  expect(await listInterviewedIds(scenario)).toEqual([
    company.id,
    nextCompany.id,
  ]);
});

test('an interview marks its company in the open list', async ({
  company,
  visitor,
  openPhone,
}) => {
  const phone = await openPhone(visitor);
  await openTab(phone, 'Companies');
  await expect(getText(phone, company.name)).toBeVisible();
  await openTab(phone, 'Fairs');
  await getButton(phone, 'Scan booth').click();
  await scanBooth(phone, company);
  await sendProfile(phone);

  await getButton(phone, 'Back').click();
  await getButton(phone, 'Close').click();
  await openTab(phone, 'Companies');

  await expect(getText(phone, 'Interviewed')).toBeVisible();
});

test('a retry after a lost response still shows the points', async ({
  scenario,
  company,
  visitor,
  openPhone,
}) => {
  const phone = await openPhone(visitor);
  await getButton(phone, 'Scan booth').click();
  await scanBooth(phone, company);
  await dropNextResponse(phone, '**/interviews');
  await getButton(phone, 'Send profile').click();
  await expect(phone.getByRole('dialog').getByRole('alert')).toBeVisible();

  await getButton(phone, 'Send profile').click();

  await expect(phone.getByRole('alert')).toContainText('+100 points');
  expect(await listInterviewedIds(scenario)).toEqual([company.id]);
});

test('a code with a NUL character is refused, and the next scan needs no tap', async ({
  company,
  visitor,
  openPhone,
}) => {
  const phone = await openPhone(visitor);
  await getButton(phone, 'Scan booth').click();

  await showCode(phone, 'booth\0code');
  await expect(
    getText(phone, 'This is not a Meguri booth code.'),
  ).toBeVisible();

  await scanBooth(phone, company);
});

test('the camera opens on return from allowing it in the settings', async ({
  company,
  visitor,
  openPhone,
}) => {
  const phone = await openPhone(visitor, { camera: false });
  await getButton(phone, 'Scan booth').click();
  await getButton(phone, 'Open settings').click();

  await sendToBackground(phone);
  await phone.context().grantPermissions(['camera']);
  await bringToForeground(phone);

  await scanBooth(phone, company);
});

test('a scan without a profile opens the form, and resumes after saving', async ({
  scenario,
  company,
  visitor,
  openPhone,
}) => {
  await scenario.query('DELETE FROM profiles');
  const phone = await openPhone(visitor);
  await getButton(phone, 'Later').click();
  await getButton(phone, 'Scan booth').click();
  await showCode(phone, company.exhibit.interview_code);
  await expect(getField(phone, 'Family name')).toBeVisible();
  await hideCode(phone);

  await saveProfile(phone, { familyName: '佐藤', givenName: '健' });

  await expect(phone.getByRole('dialog', { name: company.name })).toContainText(
    '佐藤 健',
  );
});
