import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import useProfileForm from '../../hooks/useProfileForm';
import { Callout, UnsavedChangesGuard } from '../common';
import ProfileForm from './ProfileForm';

/** A ProfileForm that guards unsaved changes, and goes back once saved. */
export default function ProfileEditor({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isNewProfile] = useState(profile === null);
  const form = useProfileForm(profile);

  // In an effect, so that the guard is released before the screen is removed.
  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [form.isSaved, navigation]);

  const notice = isNewProfile && (
    <Callout
      tone="accent"
      icon="lock-closed"
      text={t('profile.neededToContinue')}
    />
  );

  return (
    <>
      <UnsavedChangesGuard hasChanges={form.formik.dirty && !form.isSaved} />
      <ProfileForm form={form} notice={notice} />
    </>
  );
}
