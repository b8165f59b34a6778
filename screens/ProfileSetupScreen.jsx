import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import {
  AppButton,
  ConfirmSheet,
  Screen,
  StackHeader,
} from '../components/common';
import { ProfileForm } from '../components/Profile';
import useAndroidBack from '../hooks/useAndroidBack';
import useProfileForm from '../hooks/useProfileForm';
import { profileSetupPostponed } from '../redux/preferencesSlice';

/** SeekerNavigator replaces this screen once a profile is saved or postponed. */
export default function ProfileSetupScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const form = useProfileForm(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const postponeSetup = () => dispatch(profileSetupPostponed());
  useAndroidBack(() => setIsConfirming(true), { enabled: form.formik.dirty });

  // The negative margin offsets the button's padding, to keep the title centred.
  const laterButton = (
    <AppButton
      variant="link"
      label={t('profile.later')}
      className="-ml-4"
      onPress={form.formik.dirty ? () => setIsConfirming(true) : postponeSetup}
    />
  );

  return (
    <Screen
      header={
        <StackHeader title={t('profile.setupTitle')} action={laterButton} />
      }
    >
      {isConfirming && (
        <ConfirmSheet
          destructive
          title={t('profile.postponeTitle')}
          body={t('profile.postponeBody')}
          confirmLabel={t('common.discard')}
          cancelLabel={t('common.keepEditing')}
          onConfirm={postponeSetup}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
      <ProfileForm form={form} />
    </Screen>
  );
}
