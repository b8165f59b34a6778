import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';
import { setAirplaneMode } from './support/device';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, openTab } from './support/locators';
import { dropNextResponse } from './support/network';

async function createBooth(scenario) {
  const fair = await scenario.createFair();
  const company = await scenario.createExhibitor(fair);
  const staff = await scenario.createCompanyStaff(company);
  return { fair, company, staff };
}

async function createInterview(scenario, profile) {
  const booth = await createBooth(scenario);
  const seeker = await scenario.createVisitor(booth.fair, profile);
  await scenario.recordInterview(seeker, booth.company);
  return { ...booth, seeker };
}

async function openCandidate(phone) {
  await openTab(phone, 'Candidates');
  await getText(phone, '山田 花子').click();
  return phone;
}

async function saveNote(phone, text) {
  await getField(phone, 'Private note').fill(text);
  await getButton(phone, 'Save note').click();
}

const getQrCode = phone => phone.getByRole('img', { name: 'Booth QR code' });

test('a scanned profile arrives on the booth code and opens with a tap', async ({
  scenario,
  openPhone,
}) => {
  const { fair, company, staff } = await createBooth(scenario);
  const seeker = await scenario.createVisitor(fair);
  const phone = await openPhone(staff);
  await expect(getQrCode(phone)).toBeVisible();

  await scenario.recordInterview(seeker, company);

  await expect(getButton(phone, 'Interviews today: 1')).toBeVisible();
  await getButton(phone, '山田 花子 sent a profile just now').click();
  await expect(getText(phone, 'Sent at your booth')).toBeVisible();
});

test("a replaced code appears on a colleague's phone", async ({
  scenario,
  openPhone,
}) => {
  const { company, staff } = await createBooth(scenario);
  const phone = await openPhone(staff);
  const otherPhone = await openPhone(
    await scenario.createCompanyStaff(company),
  );
  const leakedCode = await getQrCode(otherPhone).innerHTML();

  await getButton(phone, 'Replace booth code').click();
  await getButton(phone, 'Replace code').click();

  await expect(getText(phone, 'The booth code was replaced')).toBeVisible();
  const newCode = await getQrCode(phone).innerHTML();
  expect(newCode).not.toBe(leakedCode);
  await expect.poll(() => getQrCode(otherPhone).innerHTML()).toBe(newCode);
});

test('the export holds the note and stage, and a formula stays text', async ({
  scenario,
  openPhone,
}) => {
  const { staff } = await createInterview(scenario, {
    currentJob: '=品質管理',
  });
  const phone = await openCandidate(await openPhone(staff));
  await phone.getByRole('radio', { name: 'Selection' }).click();
  await saveNote(phone, '一次面接へ\n月曜に連絡');
  await expect(getText(phone, 'Note saved')).toBeVisible();
  await getButton(phone, 'Back').click();

  await getButton(phone, 'Export candidates').click();
  const download = phone.waitForEvent('download');
  await getButton(phone, 'Export CSV').click();

  const text = await readFile(await (await download).path(), 'utf8');
  expect(text).toMatch(/^\uFEFF/);
  expect(Papa.parse(text, { header: true }).data).toMatchObject([
    {
      'Family name': '山田',
      'Current job': "'=品質管理",
      Stage: 'Selection',
      'Private note': '一次面接へ\n月曜に連絡',
    },
  ]);
});

test('colleagues who edit one note at once lose neither text', async ({
  scenario,
  openPhone,
}) => {
  const { company, staff } = await createInterview(scenario);
  const colleague = await scenario.createCompanyStaff(company);
  const phone = await openCandidate(await openPhone(staff));
  const otherPhone = await openCandidate(await openPhone(colleague));
  await getField(phone, 'Private note').fill('Call on Monday');

  await saveNote(otherPhone, 'Lives in Gifu');
  await getButton(phone, 'Keep both notes').click();
  await getButton(phone, 'Save note').click();

  await expect(getField(otherPhone, 'Private note')).toHaveValue(
    'Lives in Gifu\nCall on Monday',
  );
});

test('a note whose response was lost settles as saved', async ({
  scenario,
  openPhone,
}) => {
  const { staff } = await createInterview(scenario);
  const phone = await openCandidate(await openPhone(staff));
  await dropNextResponse(phone, '**/candidates/*');

  await saveNote(phone, 'Call on Monday');

  await expect(getButton(phone, 'Open chat')).toBeVisible();
  await expect(getField(phone, 'Private note')).toHaveValue('Call on Monday');
});

test('a profile never opened before opens offline after a restart', async ({
  scenario,
  openPhone,
}) => {
  const { staff } = await createInterview(scenario);
  const phone = await openPhone(staff);
  await openTab(phone, 'Candidates');
  await expect(getText(phone, '山田 花子')).toBeVisible();

  await setAirplaneMode(phone, true);
  await phone.reload();
  await openCandidate(phone);

  await expect(getText(phone, 'Python, SQL, CAD')).toBeVisible();
});

test("deleting an account removes the company's open note", async ({
  scenario,
  openPhone,
}) => {
  const { staff, seeker } = await createInterview(scenario);
  const phone = await openCandidate(await openPhone(staff));
  await getField(phone, 'Private note').fill('Call on Monday');

  await scenario.callApi(seeker, 'DELETE /me');

  await expect(phone.getByText(/deleted their account/)).toBeVisible();
  await expect(getField(phone, 'Private note')).toBeHidden();
});
