import QRCode from 'qrcode';
import { expect } from './fixtures';
import { getButton, getField } from './locators';

/** Enters `email`, and returns the code from the mail that arrives. */
export async function requestMailedCode(page, scenario, email) {
  const listMails = () => scenario.listMails(email.toLowerCase());
  const previousCount = (await listMails()).length;
  await getField(page, 'E-mail address').fill(email);
  await getButton(page, 'Send code').click();
  await expect.poll(listMails).toHaveLength(previousCount + 1);
  return (await listMails())[0].body.match(/\d{6}/)[0];
}

export async function signInByMail(page, scenario, email) {
  const code = await requestMailedCode(page, scenario, email);
  await getField(page, 'Sign-in code').fill(code);
}

export function getSheetButton(page, name) {
  return getButton(page.getByRole('dialog'), name);
}

export async function buildLogoFile() {
  const buffer = await QRCode.toBuffer('logo', { width: 600 });
  return { name: 'ロゴ.png', mimeType: 'image/png', buffer };
}

export const TEXT_FILE_NAMED_PNG = {
  name: 'logo.png',
  mimeType: 'image/png',
  buffer: Buffer.from('Not an image'),
};

export async function chooseFile(page, buttonName, file) {
  const chooser = page.waitForEvent('filechooser');
  await getButton(page, buttonName).click();
  await (await chooser).setFiles(file);
}
