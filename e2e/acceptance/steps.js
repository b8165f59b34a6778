import { hideCode, showElement } from '../support/camera';
import { expect } from '../support/fixtures';
import { getButton, getField, openTab } from '../support/locators';

export const getTicketCode = phone =>
  phone.getByRole('img', { name: 'Ticket QR code' });

export const getBoothCode = phone =>
  phone.getByRole('img', { name: 'Booth QR code' });

export async function expectTicketStatus(phone, status) {
  await expect(phone.getByLabel(`Ticket status: ${status}`)).toBeVisible();
}

/** Goes back to the tabs, through `screenCount` screens, and reads Points. */
export async function expectBalance(phone, points, screenCount = 0) {
  for (let index = 0; index < screenCount; index += 1) {
    await phone.getByRole('button', { name: /^(Back|Close)$/ }).click();
  }
  await openTab(phone, 'Points');
  await expect(phone.getByLabel(`Balance: ${points} points`)).toBeVisible();
}

/** With the scanner open: reads the code on the booth's phone, and confirms. */
export async function sendProfileAtBooth(phone, boothPhone) {
  await showElement(phone, getBoothCode(boothPhone));
  await expect(getButton(phone, 'Send profile')).toBeVisible();
  await hideCode(phone);
  await getButton(phone, 'Send profile').click();
  await expect(getField(phone, 'Message')).toBeVisible();
}
