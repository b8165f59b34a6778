import { useFormik } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { showToast } from '../components/common';
import {
  buildFormValues,
  findFirstInvalidField,
  profileSchema,
} from '../utils/profileForm';
import { useSaveProfileMutation } from './account';
import useFieldScroll from './useFieldScroll';

/** The state of a ProfileForm. `profile` is read once, and may be null. */
export default function useProfileForm(profile) {
  const { t } = useTranslation();
  const [initialValues] = useState(() => buildFormValues(profile));
  const saveProfile = useSaveProfileMutation();
  const { scrollToField, ...fieldScroll } = useFieldScroll();

  const formik = useFormik({
    initialValues,
    validationSchema: profileSchema,
    validateOnBlur: false,
    onSubmit: async (values, { setErrors }) => {
      try {
        await saveProfile.mutateAsync(profileSchema.cast(values));
        showToast('success', t('profile.saved'));
      } catch ({ fields = {} }) {
        setErrors(fields);
        scrollToField(findFirstInvalidField(fields));
      }
    },
  });

  async function submit() {
    Keyboard.dismiss();
    scrollToField(findFirstInvalidField(await formik.validateForm()));
    await formik.submitForm();
  }

  const { error, isSuccess } = saveProfile;
  const isFieldError = findFirstInvalidField(error?.fields ?? {});
  return {
    formik,
    fieldScroll,
    submit,
    saveError: isFieldError ? null : error,
    isSaved: isSuccess,
  };
}
