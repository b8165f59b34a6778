import { object, string } from 'yup';
import apiRules from '../constants/apiRules.json';

export const SIGN_IN_CODE_LENGTH = 6;

const emailRules = apiRules.requests.SignInCodeRequest.email;

/** Its error messages are keys of `fieldErrors` in locales/. */
export const emailFormSchema = object({
  email: string()
    .transform(text => text.normalize('NFKC').trim().toLowerCase())
    .required('required')
    .max(emailRules.maxLength, 'too_long')
    .matches(new RegExp(emailRules.pattern), {
      message: 'invalid_email',
      excludeEmptyString: true,
    }),
});

/** Reads the code from typed or pasted text, full-width digits included. */
export function extractCodeDigits(text) {
  return text
    .normalize('NFKC')
    .replace(/\D/g, '')
    .slice(0, SIGN_IN_CODE_LENGTH);
}
