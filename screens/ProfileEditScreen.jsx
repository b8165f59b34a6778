import { useTranslation } from 'react-i18next';
import { QueryView, Screen, StackHeader } from '../components/common';
import { ProfileEditor } from '../components/Profile';
import { useAccountQuery } from '../hooks/account';

export default function ProfileEditScreen() {
  const { t } = useTranslation();
  const accountQuery = useAccountQuery();
  const isSetup = accountQuery.data?.profile === null;
  const title = t(isSetup ? 'profile.setupTitle' : 'profile.editTitle');

  return (
    <Screen header={<StackHeader title={title} />}>
      <QueryView query={accountQuery}>
        {account => <ProfileEditor profile={account.profile} />}
      </QueryView>
    </Screen>
  );
}
