import {
  buildLogoFile,
  chooseFile,
  getSheetButton,
  requestMailedCode,
  signInByMail,
  TEXT_FILE_NAMED_PNG,
} from './support/account';
import { createEmail } from './support/createScenario';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, openTab } from './support/locators';
import { dropNextResponse } from './support/network';

const FULL_WIDTH_DIGITS = '０１２３４５６７８９';
const OVERSIZED_BYTE_COUNT = 11 * 1024 * 1024;

const readStorage = phone => phone.evaluate(() => ({ ...localStorage }));

async function expectSignedOut(phone, { userId, email, token }) {
  await expect(getText(phone, 'Sign in or sign up')).toBeVisible();
  await expect(async () => {
    const storage = await readStorage(phone);
    expect(Object.keys(storage)).toEqual(['persist:root']);
    for (const value of [userId, email, token]) {
      expect(storage['persist:root']).not.toContain(value);
    }
  }).toPass({ timeout: 10000 });
}

async function signOut(phone) {
  await openTab(phone, 'My page');
  await getButton(phone, 'Sign out').click();
  await getSheetButton(phone, 'Sign out').click();
}

async function deleteAccount(phone) {
  await openTab(phone, 'My page');
  await getButton(phone, 'Delete account').click();
  await expect(getText(phone, 'What you lose')).toBeVisible();
  await getButton(phone, 'Delete account').click();
  await getSheetButton(phone, 'Delete for good').click();
}

test('the mailed code is accepted in full-width digits', async ({
  scenario,
  openPhone,
}) => {
  const phone = await openPhone();
  const code = await requestMailedCode(phone, scenario, createEmail());

  await getField(phone, 'Sign-in code').fill(
    code.replace(/\d/g, digit => FULL_WIDTH_DIGITS[digit]),
  );

  await expect(getText(phone, 'Profile setup')).toBeVisible();
});

test('an address in another letter case opens the same account', async ({
  scenario,
  openPhone,
}) => {
  const seeker = await scenario.createSeeker();
  const phone = await openPhone();

  await signInByMail(phone, scenario, seeker.email.toUpperCase());

  await openTab(phone, 'My page');
  await expect(getText(phone, '山田 花子')).toBeVisible();
});

test("sign-out leaves none of the user's data in storage", async ({
  scenario,
  openPhone,
}) => {
  const seeker = await scenario.createVisitor(await scenario.createFair());
  const phone = await openPhone(seeker);
  await expect
    .poll(async () => JSON.stringify(await readStorage(phone)))
    .toContain(seeker.ticket.ticket_token);

  await signOut(phone);

  await expectSignedOut(phone, seeker);
});

test('sign-out revokes the token', async ({ scenario, openPhone }) => {
  const seeker = await scenario.createSeeker();
  const phone = await openPhone(seeker);

  await signOut(phone);

  await expect(getText(phone, 'Sign in or sign up')).toBeVisible();
  await expect(scenario.callApi(seeker, 'GET /me')).rejects.toThrow(
    'unauthenticated',
  );
});

test('sign-out completes when its response is lost', async ({
  backend,
  scenario,
  openPhone,
}) => {
  const seeker = await scenario.createSeeker();
  const phone = await openPhone(seeker);
  await dropNextResponse(phone, `${backend.apiUrl}/auth/sign-out`);

  await signOut(phone);

  await expectSignedOut(phone, seeker);
});

test('a reinstall that kept only the token opens sign-in', async ({
  scenario,
  openPhone,
}) => {
  const seeker = await scenario.createSeeker();

  const phone = await openPhone(null, {
    beforeLaunch: page =>
      page.addInitScript(
        token => localStorage.setItem('sessionToken', token),
        seeker.token,
      ),
  });

  await expectSignedOut(phone, seeker);
});

test('a change of language reaches the server', async ({
  scenario,
  openPhone,
}) => {
  const seeker = await scenario.createSeeker();
  const phone = await openPhone(seeker);
  await openTab(phone, 'My page');

  await getButton(phone, 'Language: English').click();
  await phone.getByRole('radio', { name: '日本語' }).click();

  await expect(phone.getByRole('tab', { name: 'マイページ' })).toBeVisible();
  await expect
    .poll(() => scenario.callApi(seeker, 'GET /me'))
    .toMatchObject({ language: 'ja' });
});

test('a notification switch reaches the server', async ({
  scenario,
  openPhone,
}) => {
  const seeker = await scenario.createSeeker();
  const phone = await openPhone(seeker);
  await openTab(phone, 'My page');
  await getButton(phone, 'Notification settings').click();

  await getText(phone, 'Fair reminders').click();

  await expect
    .poll(() => scenario.callApi(seeker, 'GET /me'))
    .toMatchObject({ notifyReminders: false, notifyMessages: true });
});

test("deletion leaves none of the user's data in storage", async ({
  scenario,
  openPhone,
}) => {
  const seeker = await scenario.createVisitor(await scenario.createFair());
  const phone = await openPhone(seeker);

  await deleteAccount(phone);

  await expect(getText(phone, 'Your account was deleted')).toBeVisible();
  await expectSignedOut(phone, seeker);
});

test('a deleted address signs up afresh', async ({ scenario, openPhone }) => {
  const seeker = await scenario.createSeeker();
  const phone = await openPhone(seeker);
  await deleteAccount(phone);

  await signInByMail(phone, scenario, seeker.email);

  await expect(getField(phone, 'Family name')).toHaveValue('');
});

test.describe('the company logo', () => {
  async function uploadLogo({ scenario, openPhone }, file) {
    const company = await scenario.createExhibitor(await scenario.createFair());
    const phone = await openPhone(await scenario.createCompanyStaff(company));
    await openTab(phone, 'Account');
    await chooseFile(phone, 'Add logo', file);
    return phone;
  }

  test('shows as the server resized it', async ({ scenario, openPhone }) => {
    const phone = await uploadLogo(
      { scenario, openPhone },
      await buildLogoFile(),
    );

    await expect(phone.locator('img[src*="/logos/"]').last()).toHaveJSProperty(
      'naturalWidth',
      384,
    );
  });

  test('is refused when it is text named .png', async ({
    scenario,
    openPhone,
  }) => {
    const phone = await uploadLogo(
      { scenario, openPhone },
      TEXT_FILE_NAMED_PNG,
    );

    await expect(phone.getByText(/not a picture we can read/)).toBeVisible();
  });

  test('is refused with the limit when it is too large', async ({
    scenario,
    openPhone,
  }) => {
    const phone = await uploadLogo(
      { scenario, openPhone },
      { ...TEXT_FILE_NAMED_PNG, buffer: Buffer.alloc(OVERSIZED_BYTE_COUNT) },
    );

    await expect(phone.getByText(/under 10 MB/)).toBeVisible();
  });
});
