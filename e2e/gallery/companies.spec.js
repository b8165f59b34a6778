import { getDateInDays } from '../support/createScenario';
import { setAirplaneMode } from '../support/device';
import {
  createFairWithExhibitors,
  getGalleryContent,
} from '../support/exhibitorGalleryData';
import { openBookmarks, openCompany } from '../support/exhibitors';
import { expect } from '../support/fixtures';
import defineGallery from '../support/gallery';
import { getButton, getText, openTab } from '../support/locators';
import { failRequests, stallRequests } from '../support/network';

/** Captures the three states of a screen that has no data, then loads it. */
async function captureWithoutData(
  { phone, texts, capture },
  name,
  pattern,
  openScreen,
) {
  const stopStalling = await stallRequests(phone, pattern);
  await phone.reload();
  await openScreen();
  await expect(
    phone.getByRole('progressbar', { name: texts.common.loading }),
  ).toBeVisible();
  await capture(phone, `${name}-skeleton`);

  // Ending the stall here would release its request, and fill the cache.
  const stopFailing = await failRequests(phone, pattern);
  await phone.reload();
  await openScreen();
  await expect(getText(phone, texts.common.loadFailedTitle)).toBeVisible();
  await capture(phone, `${name}-error`);

  await setAirplaneMode(phone, true);
  await expect(getText(phone, texts.common.offlineBody)).toBeVisible();
  await capture(phone, `${name}-offline-no-cache`);
  await stopStalling();
  await stopFailing();
  await setAirplaneMode(phone, false);
}

async function createVisit(scenario, language) {
  const content = getGalleryContent(language);
  const { fair, companies } = await createFairWithExhibitors(
    scenario,
    language,
  );
  const visitor = await scenario.createVisitor(fair, content.profile);
  await scenario.recordInterview(visitor, companies[0]);
  for (const company of [companies.at(-1), companies[1], companies[0]]) {
    await scenario.callApi(visitor, `PUT /bookmarks/${company.id}`);
  }
  return { content, companies, visitor };
}

defineGallery(
  'company list',
  async ({ scenario, language, texts, openPhone, capture }) => {
    const { content, visitor } = await createVisit(scenario, language);
    await scenario.createFair({
      ...content.laterFair,
      series: 'engineer',
      date: getDateInDays(20),
    });
    const phone = await openPhone(visitor);
    await openTab(phone, texts.tabs.companies);
    await expect(getText(phone, texts.companies.interviewed)).toBeVisible();
    await capture(phone, 'company-list');

    await getButton(phone, texts.companies.industry).click();
    await capture(phone, 'company-list-industry-sheet');
    await getText(phone, texts.companies.allIndustries).click();
    await phone
      .getByRole('checkbox', { name: texts.companies.bookmarked, exact: true })
      .click();
    await capture(phone, 'company-list-filtered');

    await phone.getByRole('searchbox').fill('Kotlin');
    await capture(phone, 'company-list-no-matches');
    await getButton(phone, texts.common.clearFilters).click();

    await setAirplaneMode(phone, true);
    await capture(phone, 'company-list-offline');
    await setAirplaneMode(phone, false);

    await getButton(
      phone,
      texts.companies.fairSelector.replace('{{title}}', content.fair.title),
    ).click();
    await capture(phone, 'company-list-fair-sheet');
    await phone.getByRole('radio', { name: content.laterFair.title }).click();
    await expect(
      getText(phone, texts.fairDetail.exhibitorsComing),
    ).toBeVisible();
    await capture(phone, 'company-list-unpublished');
  },
);

defineGallery(
  'company list without data',
  async ({ scenario, language, texts, openPhone, capture }) => {
    const phone = await openPhone(await scenario.createSeeker());
    const openList = () => openTab(phone, texts.tabs.companies);
    await openList();
    await expect(getText(phone, texts.companies.noFairsBody)).toBeVisible();
    await capture(phone, 'company-list-no-fairs');

    await scenario.createFair(getGalleryContent(language).fair);
    await captureWithoutData(
      { phone, texts, capture },
      'company-list',
      '**/exhibits',
      openList,
    );
    await expect(getText(phone, texts.companies.emptyTitle)).toBeVisible();
    await capture(phone, 'company-list-empty');
  },
);

defineGallery(
  'company detail',
  async ({ scenario, language, texts, openPhone, capture }) => {
    const { companies, visitor } = await createVisit(scenario, language);
    const phone = await openPhone(visitor);
    await openCompany(phone, texts, companies[1].name);
    await capture(phone, 'company-detail');

    await getButton(phone, texts.companyDetail.hearMore).click();
    await capture(phone, 'company-detail-consent');
    await getButton(phone, texts.common.cancel).click();

    await setAirplaneMode(phone, true);
    await capture(phone, 'company-detail-offline');
    await setAirplaneMode(phone, false);

    await getButton(phone, texts.common.back).click();
    await phone.getByRole('searchbox').fill(companies.at(-1).exhibit.booth_no);
    await getText(phone, companies.at(-1).name).click();
    await capture(phone, 'company-detail-long');
    await getText(
      phone,
      texts.companyDetail.noPositions,
    ).scrollIntoViewIfNeeded();
    await capture(phone, 'company-detail-no-positions');
  },
);

defineGallery(
  'company detail without data',
  async ({ scenario, texts, openPhone, capture }) => {
    const pastFair = await scenario.createFair({ date: getDateInDays(-30) });
    const company = await scenario.createExhibitor(pastFair);
    const seeker = await scenario.createSeeker();
    await scenario.callApi(seeker, `PUT /bookmarks/${company.id}`);
    const phone = await openPhone(seeker);

    await captureWithoutData(
      { phone, texts, capture },
      'company-detail',
      '**/companies/*',
      async () => {
        await openBookmarks(phone, texts);
        await getText(phone, company.name).click();
      },
    );
  },
);

defineGallery(
  'bookmarks',
  async ({ scenario, language, texts, openPhone, capture }) => {
    const { companies, visitor } = await createVisit(scenario, language);
    const phone = await openPhone(visitor);
    await openBookmarks(phone, texts);
    await expect(getText(phone, companies[0].name)).toBeVisible();
    await capture(phone, 'bookmarks');

    await setAirplaneMode(phone, true);
    await capture(phone, 'bookmarks-offline');
  },
);

defineGallery(
  'bookmarks without data',
  async ({ scenario, texts, openPhone, capture }) => {
    const phone = await openPhone(await scenario.createSeeker());
    await captureWithoutData(
      { phone, texts, capture },
      'bookmarks',
      '**/bookmarks',
      () => openBookmarks(phone, texts),
    );
    await expect(getText(phone, texts.bookmarks.emptyTitle)).toBeVisible();
    await capture(phone, 'bookmarks-empty');
  },
);
