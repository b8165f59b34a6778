import en from '../../locales/en.json';
import { getButton, getField } from './locators';

const REQUIRED_VALUES = {
  familyName: '山田',
  givenName: '花子',
  kana: 'ヤマダ ハナコ',
  birthYear: '1996',
};

export async function chooseOption(page, label, optionName) {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByRole('radio', { name: optionName, exact: true }).click();
}

/** Fills the required fields, and the text fields named in `values`. */
export async function fillProfile(page, values = {}, texts = en) {
  const entries = Object.entries({ ...REQUIRED_VALUES, ...values });
  for (const [name, value] of entries) {
    await getField(page, texts.profileFields[name]).fill(value);
  }
  await chooseOption(
    page,
    texts.profileFields.desiredCategory,
    texts.jobCategories.it_engineering,
  );
}

export async function saveProfile(page, values) {
  await fillProfile(page, values);
  await getButton(page, en.common.save).click();
}
