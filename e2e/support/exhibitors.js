import { expect } from './fixtures';
import { getButton, getText, openTab } from './locators';

export const getBookmarkToggle = (page, texts, companyName) =>
  page.getByRole('checkbox', {
    name: texts.bookmarks.toggle.replace('{{name}}', companyName),
  });

export async function openCompany(page, texts, companyName) {
  await openTab(page, texts.tabs.companies);
  await getText(page, companyName).click();
  await expect(getButton(page, texts.companyDetail.hearMore)).toBeVisible();
}

export async function openBookmarks(page, texts) {
  await openTab(page, texts.tabs.myPage);
  await page.getByRole('button', { name: texts.myPage.bookmarks }).click();
}
