import { getSheetButton } from '../support/account';
import { setAirplaneMode } from '../support/device';
import { expect } from '../support/fixtures';
import defineGallery from '../support/gallery';
import { getButton, getField, getText, openTab } from '../support/locators';
import { failRequests } from '../support/network';
import { chooseOption, fillProfile } from '../support/profile';

const MANY_SKILLS =
  'Python,SQL,AutoCAD,CATIA V5,SolidWorks,Excel VBA,PLC,品質管理検定2級,ISO 9001,IATF 16949,FMEA,統計的工程管理,三次元測定,簿記2級,TOEIC 780,フォークリフト運転技能講習修了（最大荷重1トン以上）・玉掛け技能講習修了,Git,Linux,AWS,Docker,Power BI,Tableau,C言語,MATLAB,金型設計,生産技術,原価管理,工程改善,なぜなぜ分析,中国語'.split(
    ',',
  );
const LONG_SUMMARY =
  '自動車部品の品質管理を担当し、製造ラインの日報をPythonで自動化しました。'
    .repeat(21)
    .slice(0, 800);

defineGallery(
  'profile setup',
  async ({ scenario, openPhone, capture, texts }) => {
    const phone = await openPhone(await scenario.createSeeker(null));
    const saveButton = getButton(phone, texts.common.save);
    await expect(saveButton).toBeVisible();
    await capture(phone, 'profile-setup-empty');

    await fillProfile(phone, {}, texts);
    await chooseOption(
      phone,
      texts.profileFields.prefecture,
      texts.prefectures.aichi,
    );
    await getText(phone, texts.profile.progress).scrollIntoViewIfNeeded();
    await capture(phone, 'profile-setup');

    await getField(phone, texts.profileFields.kana).fill('');
    await getField(phone, texts.profileFields.birthYear).fill('96');
    await saveButton.click();
    await expect(phone.getByRole('alert')).toHaveCount(2);
    await capture(phone, 'profile-setup-field-error');

    await getButton(phone, texts.profile.later).click();
    await capture(phone, 'profile-setup-postpone');

    await getSheetButton(phone, texts.common.discard).click();
    await openTab(phone, texts.tabs.myPage);
    await capture(phone, 'my-page-no-profile');

    await getButton(phone, texts.myPage.setUpProfile).click();
    await capture(phone, 'profile-edit-first-time');

    await phone
      .getByRole('button', { name: texts.profileFields.desiredCategory })
      .click();
    await capture(phone, 'profile-edit-options');
  },
);

defineGallery(
  'profile edit',
  async ({ backend, scenario, openPhone, capture, texts }) => {
    const seeker = await scenario.createSeeker({
      familyName: 'ヴァンデンバーグ・勅使河原',
      givenName: 'アレクサンドラ美咲',
      kana: 'ヴァンデンバーグ・テシガワラ アレクサンドラミサキ',
      birthYear: 1989,
      desiredCategory: 'mechanical_engineering',
      skills: MANY_SKILLS,
      summary: LONG_SUMMARY,
    });
    const phone = await openPhone(seeker);
    await openTab(phone, texts.tabs.myPage);
    await capture(phone, 'my-page-long-name');

    await getButton(phone, texts.myPage.editProfile).click();
    await capture(phone, 'profile-edit');

    const skillsField = getField(phone, texts.profileFields.skills);
    await skillsField.fill('溶接');
    await getButton(phone, texts.common.save).click();
    await capture(phone, 'profile-edit-skill-limit');

    await skillsField.fill('');
    const summaryField = getField(phone, texts.profileFields.summary);
    await summaryField.fill(`${LONG_SUMMARY}${'。'.repeat(12)}`);
    await getButton(phone, texts.common.save).click();
    await phone.getByRole('alert').last().scrollIntoViewIfNeeded();
    await capture(phone, 'profile-edit-summary-limit');

    await summaryField.fill(LONG_SUMMARY.slice(0, 40));
    await failRequests(phone, `${backend.apiUrl}/profile`);
    await getButton(phone, texts.common.save).click();
    await expect(getText(phone, texts.errors.internal_error)).toBeVisible();
    await capture(phone, 'profile-edit-error');

    await getButton(phone, texts.common.back).click();
    await capture(phone, 'profile-edit-discard');

    await getSheetButton(phone, texts.common.keepEditing).click();
    await setAirplaneMode(phone, true);
    await expect(getText(phone, texts.common.offlineReason)).toBeVisible();
    await capture(phone, 'profile-edit-offline');
  },
);
