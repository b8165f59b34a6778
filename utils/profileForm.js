import { array, object, string } from 'yup';
import apiRules from '../constants/apiRules.json';
import { createTextSchema, createYearsSchema } from './formFields';
import { getJapanYear } from './japanTime';
import { convertToKatakana, countCodePoints } from './text';

const { ProfileRequest } = apiRules.requests;

export const profileLimits = {
  ...ProfileRequest,
  birthYear: {
    minimum: ProfileRequest.birthYear.minimum,
    maximum: getJapanYear() - ProfileRequest.birthYear['x-minimum-age'],
  },
};

export const REQUIRED_FIELD_NAMES = [
  'familyName',
  'givenName',
  'kana',
  'birthYear',
  'desiredCategory',
];

// In display order. `skills.draft` is text that is typed but not yet a chip.
const EMPTY_VALUES = {
  familyName: '',
  givenName: '',
  kana: '',
  birthYear: '',
  prefecture: '',
  desiredCategory: '',
  currentJob: '',
  yearsExperience: '',
  skills: { added: [], draft: '' },
  summary: '',
};

const FIELD_NAMES = Object.keys(EMPTY_VALUES);

function normalizeKana(text) {
  return (
    convertToKatakana(text)
      // NFKC turns a separately typed voicing mark into a space and a combining mark.
      .replace(/ (?=\u3099|\u309a)/g, '')
      .normalize('NFKC')
      .replace(/[-\u2010-\u2015\u2212]/g, 'ー')
      .replace(/\s+/g, ' ')
      .trim()
  );
}

/** The `added` skills, then each new one in the comma-separated `draft`. */
export function listSkills({ added, draft = '' }) {
  const typedSkills = draft.split(/[,，、､\n]/).map(skill => skill.trim());
  return [...new Set([...added, ...typedSkills])].filter(Boolean);
}

/** Validates form values. `cast` turns valid ones into a ProfileRequest. */
export const profileSchema = object({
  familyName: createTextSchema(profileLimits.familyName).required('required'),
  givenName: createTextSchema(profileLimits.givenName).required('required'),
  kana: createTextSchema(profileLimits.kana)
    .transform(normalizeKana)
    .required('required')
    .matches(new RegExp(profileLimits.kana.pattern), {
      message: 'invalid_kana',
      excludeEmptyString: true,
    }),
  birthYear: createYearsSchema(profileLimits.birthYear).required('required'),
  prefecture: string()
    .transform(value => value || null)
    .nullable(),
  desiredCategory: string().required('required'),
  currentJob: createTextSchema(profileLimits.currentJob),
  yearsExperience: createYearsSchema(profileLimits.yearsExperience),
  skills: array()
    .transform(listSkills)
    .max(profileLimits.skills.maxItems, 'too_many')
    .test('maxLength', 'too_long', skills =>
      skills.every(
        skill => countCodePoints(skill) <= profileLimits.skills.maxLength,
      ),
    ),
  summary: createTextSchema(profileLimits.summary),
});

/** `profile` is null for a seeker who has none yet. */
export function buildFormValues(profile) {
  if (!profile) return EMPTY_VALUES;
  return {
    ...profile,
    birthYear: String(profile.birthYear),
    prefecture: profile.prefecture ?? '',
    yearsExperience: String(profile.yearsExperience ?? ''),
    skills: { added: profile.skills, draft: '' },
  };
}

/** `ratio` is the share of all fields that hold a value, from 0 to 1. */
export function measureProgress(values) {
  const isFilled = name =>
    name === 'skills'
      ? listSkills(values.skills).length > 0
      : values[name].trim() !== '';
  const emptyNames = FIELD_NAMES.filter(name => !isFilled(name));
  const filledCount = FIELD_NAMES.length - emptyNames.length;
  return {
    ratio: filledCount / FIELD_NAMES.length,
    filledCount,
    fieldCount: FIELD_NAMES.length,
    emptyNames,
    missingRequiredCount: emptyNames.filter(name =>
      REQUIRED_FIELD_NAMES.includes(name),
    ).length,
  };
}

export function findFirstInvalidField(errors) {
  return FIELD_NAMES.find(name => errors[name]);
}
