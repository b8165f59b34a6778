import {
  chooseFile,
  getSheetButton,
  TEXT_FILE_NAMED_PNG,
} from '../support/account';
import { getDateInDays } from '../support/createScenario';
import { setAirplaneMode } from '../support/device';
import { expect } from '../support/fixtures';
import defineGallery from '../support/gallery';
import { getButton, getField, getText, openTab } from '../support/locators';
import { failRequests, stallRequests } from '../support/network';

const LOGO_FILE = 'assets/icon.png';

function scrollTo(locator) {
  return locator.evaluate(element => element.scrollIntoView());
}

defineGallery(
  'my page',
  async ({ scenario, openPhone, capture, texts, language }) => {
    const seeker = await scenario.createSeeker({ summary: '' });
    const fair = await scenario.createFair({
      title:
        language === 'ja'
          ? 'エンジニア転職フェア名古屋'
          : 'Engineer Fair Nagoya',
      date: getDateInDays(14),
    });
    await scenario.query('UPDATE users SET email = $1', ['hanako@example.com']);
    await scenario.createTicket(seeker, fair);
    await scenario.grantPoints(seeker, 400);
    const phone = await openPhone(seeker);
    const goBack = () => getButton(phone, texts.common.back).click();
    await openTab(phone, texts.tabs.myPage);
    await expect(getButton(phone, texts.myPage.editProfile)).toBeVisible();
    await capture(phone, 'my-page');

    await phone.getByRole('button', { name: texts.account.language }).click();
    await capture(phone, 'my-page-language');
    await phone.getByRole('radio', { checked: true }).click();

    await getButton(phone, texts.account.signOut).click();
    await capture(phone, 'my-page-sign-out');
    await getSheetButton(phone, texts.common.cancel).click();

    await getButton(phone, texts.dataUse.title).click();
    await capture(phone, 'data-use');
    await goBack();

    await getButton(phone, texts.deleteAccount.title).click();
    await expect(getText(phone, texts.deleteAccount.lost)).toBeVisible();
    await capture(phone, 'delete-account');
    await getButton(phone, texts.deleteAccount.title).click();
    await capture(phone, 'delete-account-confirm');
    await getSheetButton(phone, texts.common.cancel).click();
    await goBack();

    await getButton(phone, texts.notificationSettings.title).click();
    await capture(phone, 'notification-settings-permission-off');
    await getButton(phone, texts.notificationSettings.allow).click();
    await getText(
      phone,
      texts.notificationSettings.notifyExhibitors.title,
    ).click();
    await capture(phone, 'notification-settings');

    await setAirplaneMode(phone, true);
    await expect(
      getText(phone, texts.common.offlineBanner).last(),
    ).toBeVisible();
    await capture(phone, 'notification-settings-offline');
    await goBack();
    await scrollTo(getButton(phone, texts.account.signOut));
    await capture(phone, 'my-page-offline');
    await getButton(phone, texts.deleteAccount.title).click();
    await capture(phone, 'delete-account-offline');
  },
);

defineGallery(
  'account before it loads',
  async ({ backend, scenario, openPhone, capture, texts }) => {
    async function captureLoadStates(user, tabName, name) {
      const accountUrl = `${backend.apiUrl}/me`;
      const phone = await openPhone(user, {
        beforeLaunch: page => stallRequests(page, accountUrl),
      });
      await openTab(phone, tabName);
      await capture(phone, `${name}-skeleton`);

      await failRequests(phone, accountUrl);
      await phone.reload();
      await openTab(phone, tabName);
      await expect(getText(phone, texts.common.loadFailedTitle)).toBeVisible();
      await capture(phone, `${name}-error`);

      await setAirplaneMode(phone, true);
      await expect(getText(phone, texts.common.offlineTitle)).toBeVisible();
      await capture(phone, `${name}-offline-no-cache`);
    }

    const seeker = await scenario.createSeeker();
    await captureLoadStates(seeker, texts.tabs.myPage, 'my-page');
    const staff = await scenario.createFairStaff();
    await captureLoadStates(staff, texts.tabs.account, 'staff-account');
  },
);

defineGallery(
  'staff account',
  async ({ scenario, openPhone, capture, texts, language }) => {
    const company = await scenario.createExhibitor(
      await scenario.createFair(),
      {
        name: language === 'ja' ? '株式会社長良システムズ' : 'Nagara Systems',
      },
    );
    const recruiter = await scenario.createCompanyStaff(company, {
      email: 'megumi.sato@example.com',
      display_name: language === 'ja' ? '佐藤 恵' : 'Megumi Sato',
    });
    const phone = await openPhone(recruiter);
    await openTab(phone, texts.tabs.account);
    await expect(getButton(phone, texts.staffAccount.addLogo)).toBeVisible();
    await capture(phone, 'staff-account');

    await chooseFile(phone, texts.staffAccount.addLogo, TEXT_FILE_NAMED_PNG);
    await expect(getText(phone, texts.errors.invalid_image)).toBeVisible();
    await capture(phone, 'staff-account-logo-refused');

    await scenario.query('UPDATE companies SET name = $1', [
      '株式会社東海中央プレシジョンエンジニアリングアンドマニュファクチャリング中部支社',
    ]);
    await chooseFile(phone, texts.staffAccount.addLogo, LOGO_FILE);
    await expect(getButton(phone, texts.staffAccount.changeLogo)).toBeVisible();
    await scrollTo(getButton(phone, texts.account.signOut));
    await capture(phone, 'staff-account-logo');

    await setAirplaneMode(phone, true);
    await expect(
      getText(phone, texts.common.offlineBanner).last(),
    ).toBeVisible();
    await capture(phone, 'staff-account-offline');

    const deskPhone = await openPhone(
      await scenario.createFairStaff({ email: 'gate-north@example.com' }),
    );
    await openTab(deskPhone, texts.tabs.account);
    await getField(deskPhone, texts.staffAccount.displayName).fill('北口 鈴木');
    await capture(deskPhone, 'staff-account-fair-staff');
  },
);
