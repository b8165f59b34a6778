import i18next from 'i18next';
import { number, string } from 'yup';
import { countCodePoints } from './text';

// Error messages in these schemas are the server's field error codes.

export function createTextSchema({ maxLength }) {
  return string()
    .trim()
    .default('')
    .test('maxLength', 'too_long', text => countCodePoints(text) <= maxLength);
}

/** Reads text such as `１９９０年`. Blank text is null, and other text NaN. */
export function parseYears(text) {
  const digits = text.normalize('NFKC').trim().replace(/年$/, '');
  if (digits === '') return null;
  return /^\d+$/.test(digits) ? Number(digits) : NaN;
}

export function createYearsSchema({ minimum, maximum }) {
  return number()
    .transform((_, text) => parseYears(String(text)))
    .nullable()
    .typeError('out_of_range')
    .min(minimum, 'out_of_range')
    .max(maximum, 'out_of_range');
}

/** `values` holds the field's `label` and its limits from apiRules. */
export function formatFieldError(code, values) {
  return i18next.t([`profile.errors.${code}`, `fieldErrors.${code}`], values);
}
