import { getDateInDays } from './support/createScenario';
import { expect, test } from './support/fixtures';
import { getButton, getField, getText, openTab } from './support/locators';
import { dropNextResponse } from './support/network';
import { saveProfile } from './support/profile';

async function openEditor(phone) {
  await openTab(phone, 'My page');
  await getButton(phone, 'Edit profile').click();
}

test('a profile typed in full-width digits and hiragana is stored normalized', async ({
  scenario,
  openPhone,
}) => {
  const seeker = await scenario.createSeeker(null);
  const phone = await openPhone(seeker);

  await saveProfile(phone, {
    kana: 'まーく\u3000タロウ',
    birthYear: '１９９０',
  });

  await expect(phone.getByRole('tab', { name: 'Fairs' })).toBeVisible();
  const { profile } = await scenario.callApi(seeker, 'GET /me');
  expect(profile).toMatchObject({ kana: 'マーク タロウ', birthYear: 1990 });
});

test('a character that the server refuses is marked at its field', async ({
  scenario,
  openPhone,
}) => {
  const phone = await openPhone(await scenario.createSeeker(null));

  await saveProfile(phone, { summary: 'Before\u0000after' });

  await expect(
    getText(phone, "Remove the character that can't be saved"),
  ).toBeInViewport();
});

test('saving scrolls to the first error', async ({ scenario, openPhone }) => {
  const phone = await openPhone(await scenario.createSeeker(null), {
    viewport: { width: 320, height: 568 },
  });

  await saveProfile(phone, { givenName: ' ', summary: 'あ'.repeat(801) });

  await expect(getText(phone, 'Given name is required')).toBeInViewport();
});

test('an IME conversion with a comma is left alone in the skills input', async ({
  scenario,
  openPhone,
}) => {
  const phone = await openPhone(await scenario.createSeeker(null));
  const input = getField(phone, 'Skills');
  const session = await phone.context().newCDPSession(phone);
  await input.focus();

  await session.send('Input.imeSetComposition', {
    text: 'ぼき、ようせつ',
    selectionStart: 7,
    selectionEnd: 7,
  });
  await session.send('Input.insertText', { text: '簿記、溶接' });

  await expect(input).toHaveValue('簿記、溶接');
});

test('a save whose response was lost can be repeated', async ({
  backend,
  scenario,
  openPhone,
}) => {
  const phone = await openPhone(await scenario.createSeeker());
  await openEditor(phone);
  await getField(phone, 'Family name').fill('鈴木');
  await dropNextResponse(phone, `${backend.apiUrl}/profile`);
  await getButton(phone, 'Save').click();
  await expect(phone.getByText(/Can't reach the server/)).toBeVisible();

  await getButton(phone, 'Save').click();

  await expect(getText(phone, '鈴木 花子')).toBeVisible();
});

test.describe('an action that needs a postponed profile', () => {
  async function pressReserve({ scenario, openPhone }) {
    const fair = await scenario.createFair({ date: getDateInDays(7) });
    const phone = await openPhone(await scenario.createSeeker(null));
    await getButton(phone, 'Later').click();
    await getText(phone, fair.title).first().click();
    await getButton(phone, 'Reserve').click();
    return phone;
  }

  test('resumes after saving', async ({ scenario, openPhone }) => {
    const phone = await pressReserve({ scenario, openPhone });

    await saveProfile(phone);

    await expect(getButton(phone, 'Confirm reservation')).toBeVisible();
  });

  test('is dropped after going back', async ({ scenario, openPhone }) => {
    const phone = await pressReserve({ scenario, openPhone });
    await expect(getField(phone, 'Kana')).toBeVisible();

    await getButton(phone, 'Back').click();

    await expect(getButton(phone, 'Reserve')).toBeVisible();
  });
});
