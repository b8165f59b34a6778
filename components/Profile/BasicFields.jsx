import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import apiRules from '../../constants/apiRules.json';
import { parseYears } from '../../utils/formFields';
import formatEraYear from '../../utils/japaneseEra';
import { SectionTitle } from '../common';
import FieldPair from './FieldPair';
import { nextKeyProps } from './inputOptions';
import ProfileField from './ProfileField';

export default function BasicFields({ registerField }) {
  const { t } = useTranslation();
  const { values, errors } = useFormikContext();
  const eraYear =
    !errors.birthYear && formatEraYear(parseYears(values.birthYear));
  const prefectureOptions = apiRules.enums.Prefecture.map(value => ({
    value,
    label: t(`prefectures.${value}`),
  }));
  if (values.prefecture) {
    prefectureOptions.unshift({ value: '', label: t('common.notEntered') });
  }

  return (
    <>
      <SectionTitle>{t('profile.basics')}</SectionTitle>
      <FieldPair>
        <ProfileField
          name="familyName"
          registerField={registerField}
          autoComplete="family-name"
          autoCapitalize="words"
          {...nextKeyProps}
        />
        <ProfileField
          name="givenName"
          registerField={registerField}
          autoComplete="given-name"
          autoCapitalize="words"
          {...nextKeyProps}
        />
      </FieldPair>
      <ProfileField
        name="kana"
        registerField={registerField}
        placeholder={t('profile.kanaExample')}
        hint={t('profile.kanaHint')}
        autoComplete="off"
        {...nextKeyProps}
      />
      <FieldPair>
        <ProfileField
          name="birthYear"
          registerField={registerField}
          placeholder={t('profile.birthYearExample')}
          hint={eraYear || t('profile.birthYearHint')}
          inputMode="numeric"
          autoComplete="bday-year"
          enterKeyHint="done"
        />
        <ProfileField
          name="prefecture"
          registerField={registerField}
          options={prefectureOptions}
        />
      </FieldPair>
    </>
  );
}
