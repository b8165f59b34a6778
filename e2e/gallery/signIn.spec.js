import { createEmail } from '../support/createScenario';
import { setAirplaneMode } from '../support/device';
import { expect } from '../support/fixtures';
import defineGallery from '../support/gallery';
import { getButton, getField, getText } from '../support/locators';

defineGallery('sign-in', async ({ openPhone, capture, texts }) => {
  const phone = await openPhone();
  const sendButton = getButton(phone, texts.signIn.sendCode);
  await expect(sendButton).toBeVisible();
  await capture(phone, 'sign-in');

  await getField(phone, texts.signIn.emailLabel).fill('hanako@example');
  await sendButton.click();
  await expect(getText(phone, texts.fieldErrors.invalid_email)).toBeVisible();
  await capture(phone, 'sign-in-field-error');

  await getField(phone, texts.signIn.emailLabel).fill(createEmail());
  await setAirplaneMode(phone, true);
  await sendButton.click();
  await expect(getText(phone, texts.errors.unreachable)).toBeVisible();
  await capture(phone, 'sign-in-offline');

  await setAirplaneMode(phone, false);
  await getButton(phone, texts.common.retry).click();
  await getField(phone, texts.signIn.codeLabel).fill('482');
  await capture(phone, 'sign-in-code');

  await getField(phone, texts.signIn.codeLabel).fill('482000');
  await expect(getText(phone, texts.errors.invalid_sign_in_code)).toBeVisible();
  await capture(phone, 'sign-in-wrong-code');
});
