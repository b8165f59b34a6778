import { useFormik } from 'formik';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { object } from 'yup';
import apiRules from '../../constants/apiRules.json';
import { useUpdateAccountMutation } from '../../hooks/account';
import { createTextSchema, formatFieldError } from '../../utils/formFields';
import {
  Card,
  ErrorCallout,
  showToast,
  TextField,
  WriteButton,
} from '../common';

const limits = apiRules.requests.AccountRequest.displayName;
const schema = object({ displayName: createTextSchema(limits) });

export default function DisplayNameCard({ account }) {
  const { t } = useTranslation();
  const updateAccount = useUpdateAccountMutation();
  const savedName = account.displayName ?? '';
  const form = useFormik({
    initialValues: { displayName: savedName },
    enableReinitialize: true,
    validationSchema: schema,
    onSubmit: (values, { setErrors }) =>
      updateAccount.mutate(schema.cast(values), {
        onSuccess: () => {
          Keyboard.dismiss();
          showToast('success', t('staffAccount.displayNameSaved'));
        },
        onError: error => setErrors(error.fields),
      }),
  });
  const errorCode = form.errors.displayName;
  const hasChanges = form.values.displayName.trim() !== savedName;

  return (
    <Card className="gap-3">
      <TextField
        label={t('staffAccount.displayName')}
        placeholder={t('staffAccount.displayNameExample')}
        hint={t(`staffAccount.displayNameHints.${account.role}`)}
        error={errorCode && formatFieldError(errorCode, limits)}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        value={form.values.displayName}
        onChangeText={form.handleChange('displayName')}
      />
      {hasChanges && (
        <>
          {!errorCode && <ErrorCallout error={updateAccount.error} />}
          <WriteButton
            label={t('common.save')}
            loading={updateAccount.isPending}
            onPress={form.submitForm}
          />
        </>
      )}
    </Card>
  );
}
