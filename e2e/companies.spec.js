import texts from '../locales/en.json';
import { setAirplaneMode } from './support/device';
import {
  getBookmarkToggle,
  openBookmarks,
  openCompany,
} from './support/exhibitors';
import { expect, test as baseTest } from './support/fixtures';
import { getButton, getField, getText, openTab } from './support/locators';

const THREAD_PAGE_SIZE = 30;

const test = baseTest.extend({
  fair: async ({ scenario }, provide) => provide(await scenario.createFair()),
  company: async ({ scenario, fair }, provide) =>
    provide(await scenario.createExhibitor(fair)),
});

const getMessageField = phone => getField(phone, 'Message');

test('companies are listed in natural booth order', async ({
  scenario,
  fair,
  openPhone,
}) => {
  for (const boothNo of ['B-1', 'A-10', 'A-2']) {
    await scenario.createExhibitor(fair, { exhibit: { booth_no: boothNo } });
  }
  const phone = await openPhone(await scenario.createSeeker());

  await openTab(phone, 'Companies');

  await expect(getText(phone, /^Booth /)).toHaveText([
    'Booth A-2',
    'Booth A-10',
    'Booth B-1',
  ]);
});

test('a bookmark survives a restart and opens its company', async ({
  scenario,
  company,
  openPhone,
}) => {
  const phone = await openPhone(await scenario.createSeeker());
  await openTab(phone, 'Companies');
  const saved = phone.waitForResponse('**/bookmarks/*');
  await getBookmarkToggle(phone, texts, company.name).click();
  await saved;

  await phone.reload();
  await openBookmarks(phone, texts);
  await getText(phone, company.name).click();

  await expect(getText(phone, company.exhibit.booth_no)).toBeVisible();
});

test('a company that was never opened can be found and read offline', async ({
  scenario,
  company,
  openPhone,
}) => {
  const phone = await openPhone(await scenario.createSeeker());
  await openTab(phone, 'Companies');
  await expect(getText(phone, company.name)).toBeVisible();
  await setAirplaneMode(phone, true);
  await phone.reload();

  await openTab(phone, 'Companies');
  await phone.getByRole('searchbox').fill('ＦＡＣＴＯＲＩＥＳ');
  await getText(phone, company.name).click();

  await expect(getText(phone, company.summary)).toBeVisible();
  await expect(getButton(phone, 'I want to hear more')).toBeDisabled();
});

test('after the first consent the chat opens directly, even offline', async ({
  scenario,
  company,
  openPhone,
}) => {
  const phone = await openPhone(await scenario.createSeeker());
  await openCompany(phone, texts, company.name);
  await getButton(phone, 'I want to hear more').click();
  await getButton(phone, 'Send profile').click();
  await expect(getMessageField(phone)).toBeVisible();
  await getButton(phone, 'Back').click();
  await setAirplaneMode(phone, true);

  await getButton(phone, 'I want to hear more').click();

  await expect(getMessageField(phone)).toBeVisible();
});

test('a thread beyond the first page is opened without asking for consent', async ({
  scenario,
  fair,
  company,
  openPhone,
}) => {
  const seeker = await scenario.createSeeker();
  await scenario.callApi(seeker, `POST /companies/${company.id}/interest`);
  for (let threadCount = 0; threadCount < THREAD_PAGE_SIZE; threadCount += 1) {
    const { id } = await scenario.createExhibitor(fair, {
      name: 'Owari Energy',
    });
    await scenario.callApi(seeker, `POST /companies/${id}/interest`);
  }
  const phone = await openPhone(seeker);
  const secondPage = phone.waitForEvent('requestfinished', request =>
    request.url().includes('/threads?cursor='),
  );
  await openCompany(phone, texts, company.name);
  await secondPage;

  await getButton(phone, 'I want to hear more').click();

  await expect(getMessageField(phone)).toBeVisible();
});
