import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useRequestCodeMutation } from '../../hooks/account';
import { selectHasExpired } from '../../redux/sessionSlice';
import { emailFormSchema } from '../../utils/signIn';
import {
  AppButton,
  AppText,
  Callout,
  ErrorCallout,
  Footer,
  FormContent,
  TextField,
} from '../common';
import BrandCard from './BrandCard';

export default function EmailStep({ initialEmail, onCodeSent }) {
  const { t } = useTranslation();
  const hasExpired = useSelector(selectHasExpired);
  const requestCode = useRequestCodeMutation();
  const form = useFormik({
    initialValues: { email: initialEmail },
    validationSchema: emailFormSchema,
    onSubmit: values => {
      const { email } = emailFormSchema.cast(values);
      requestCode.mutate(email, { onSuccess: () => onCodeSent(email) });
    },
  });
  const label = t('signIn.emailLabel');
  const errorCode = form.submitCount > 0 && form.errors.email;

  function submit() {
    if (!requestCode.isPending) form.submitForm();
  }

  return (
    <>
      <FormContent>
        <BrandCard />
        {hasExpired && (
          <Callout
            tone="warning"
            icon="time-outline"
            text={t('errors.unauthenticated')}
          />
        )}
        <AppText role="heading" variant="cardTitle" className="pt-2">
          {t('signIn.emailTitle')}
        </AppText>
        <TextField
          label={label}
          placeholder="name@example.com"
          hint={t('signIn.emailHint')}
          error={errorCode && t(`fieldErrors.${errorCode}`, { label })}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          value={form.values.email}
          onChangeText={form.handleChange('email')}
          onSubmitEditing={submit}
        />
      </FormContent>
      <Footer>
        <ErrorCallout error={requestCode.error} />
        <AppButton
          label={t(
            requestCode.error?.isTransient ? 'common.retry' : 'signIn.sendCode',
          )}
          loading={requestCode.isPending}
          onPress={submit}
        />
      </Footer>
    </>
  );
}
