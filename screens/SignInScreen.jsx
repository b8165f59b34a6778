import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../components/common';
import { CodeStep, EmailStep } from '../components/SignIn';

export default function SignInScreen() {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const [isCodeSent, setIsCodeSent] = useState(false);

  function showCodeStep(address) {
    setEmail(address);
    setIsCodeSent(true);
  }

  return (
    <Screen offlineText={t('signIn.offline')}>
      {isCodeSent ? (
        <CodeStep email={email} onChangeAddress={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep initialEmail={email} onCodeSent={showCodeStep} />
      )}
    </Screen>
  );
}
