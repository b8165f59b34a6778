import { useTranslation } from 'react-i18next';
import apiRules from '../../constants/apiRules.json';
import { SectionTitle } from '../common';
import { nextKeyProps } from './inputOptions';
import ProfileField from './ProfileField';
import SkillsField from './SkillsField';
import SummaryField from './SummaryField';

export default function WorkFields({ registerField }) {
  const { t } = useTranslation();
  const categoryOptions = apiRules.enums.JobCategory.map(value => ({
    value,
    label: t(`jobCategories.${value}`),
  }));

  return (
    <>
      <SectionTitle>{t('profile.work')}</SectionTitle>
      <ProfileField
        name="desiredCategory"
        registerField={registerField}
        options={categoryOptions}
      />
      <ProfileField
        name="currentJob"
        registerField={registerField}
        placeholder={t('profile.currentJobExample')}
        autoComplete="off"
        {...nextKeyProps}
      />
      <ProfileField
        name="yearsExperience"
        registerField={registerField}
        placeholder={t('profile.experienceExample')}
        hint={t('profile.experienceHint')}
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
      />
      <ProfileField
        name="skills"
        registerField={registerField}
        component={SkillsField}
      />
      <ProfileField
        name="summary"
        registerField={registerField}
        component={SummaryField}
      />
    </>
  );
}
