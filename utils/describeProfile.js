import i18next from 'i18next';
import { formatFullName } from './formatting';

/** Every field of a shared profile as `{ label, value }`; empty ones are null. */
export default function describeProfile(profile) {
  const { t } = i18next;
  const values = {
    name: formatFullName(profile),
    kana: profile.kana,
    birthYear: t('common.year', { year: profile.birthYear }),
    prefecture: profile.prefecture && t(`prefectures.${profile.prefecture}`),
    currentJob: profile.currentJob,
    yearsExperience:
      profile.yearsExperience !== null &&
      t('common.yearCount', { count: profile.yearsExperience }),
    desiredCategory: t(`jobCategories.${profile.desiredCategory}`),
    skills: profile.skills.join(t('common.listSeparator')),
    summary: profile.summary,
  };
  return Object.entries(values).map(([fieldName, value]) => ({
    label: t(`profileFields.${fieldName}`),
    value: value || null,
  }));
}
