import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccountQuery } from '../../hooks/account';
import { useInterestMutation } from '../../hooks/companies';
import useCompanyThread from '../../hooks/useCompanyThread';
import useRequireProfile from '../../hooks/useRequireProfile';
import routes from '../../navigation/routes';
import { AppButton, WriteButton } from '../common';
import { ProfileShareSheet } from '../Companies';

/** Opens the chat with `company`, after consent if there is no thread yet. */
export default function InterestButton({ company }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireProfile = useRequireProfile();
  const { data: account } = useAccountQuery();
  const existingThread = useCompanyThread(company.id);
  const interestMutation = useInterestMutation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const Button = existingThread ? AppButton : WriteButton;

  function openChat(threadId) {
    setIsSheetOpen(false);
    navigation.navigate(routes.chat, { threadId }, { pop: true });
  }

  function requestChat() {
    if (existingThread) openChat(existingThread.id);
    else requireProfile(() => setIsSheetOpen(true));
  }

  function sendProfile() {
    interestMutation.mutate(company.id, {
      onSuccess: ({ threadId }) => openChat(threadId),
    });
  }

  return (
    <>
      <Button
        label={t('companyDetail.hearMore')}
        icon="chatbubble-ellipses"
        className="flex-1"
        onPress={requestChat}
      />
      {isSheetOpen && (
        <ProfileShareSheet
          company={company}
          profile={account.profile}
          subtitle={t('companyDetail.consentSubtitle')}
          mutation={interestMutation}
          onConfirm={sendProfile}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
