import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRequestCodeMutation, useSignInMutation } from '../../hooks/account';
import useAndroidBack from '../../hooks/useAndroidBack';
import useCountdown from '../../hooks/useCountdown';
import { extractCodeDigits, SIGN_IN_CODE_LENGTH } from '../../utils/signIn';
import {
  AppButton,
  AppText,
  ErrorCallout,
  Footer,
  FormContent,
  showToast,
} from '../common';
import BrandCard from './BrandCard';
import CodeInput from './CodeInput';

const RESEND_DELAY_SECONDS = 30;

export default function CodeStep({ email, onChangeAddress }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const countdown = useCountdown(RESEND_DELAY_SECONDS);
  const requestCode = useRequestCodeMutation();
  const signIn = useSignInMutation();
  useAndroidBack(onChangeAddress);
  const code = extractCodeDigits(text);
  const isComplete = code.length === SIGN_IN_CODE_LENGTH;

  function submit(completeCode) {
    requestCode.reset();
    signIn.mutate(
      { email, code: completeCode },
      {
        onError: error => {
          if (!error.isTransient) setText('');
        },
      },
    );
  }

  function handleChangeText(newText) {
    if (signIn.isPending) return;
    setText(newText);
    const newCode = extractCodeDigits(newText);
    if (newCode.length === SIGN_IN_CODE_LENGTH && newCode !== code) {
      submit(newCode);
    }
  }

  function resendCode() {
    signIn.reset();
    requestCode.mutate(email, {
      onSuccess: () => {
        setText('');
        countdown.restart();
        showToast('success', t('signIn.codeResent'));
      },
    });
  }

  return (
    <>
      <FormContent>
        <BrandCard />
        <View className="gap-1 pt-2">
          <AppText role="heading" variant="cardTitle">
            {t('signIn.codeTitle')}
          </AppText>
          <AppText color="textMuted">{t('signIn.codeSent', { email })}</AppText>
        </View>
        <CodeInput value={text} onChangeText={handleChangeText} />
        <View className="-mx-3 -mt-2 flex-row flex-wrap items-center justify-between">
          {countdown.secondsLeft > 0 ? (
            <AppText color="textMuted" className="px-3">
              {t('signIn.resendIn', { seconds: countdown.secondsLeft })}
            </AppText>
          ) : (
            <AppButton
              variant="link"
              label={t('signIn.resend')}
              loading={requestCode.isPending}
              onPress={resendCode}
            />
          )}
          <AppButton
            variant="link"
            label={t('signIn.changeAddress')}
            onPress={onChangeAddress}
          />
        </View>
      </FormContent>
      <Footer>
        <ErrorCallout error={signIn.error ?? requestCode.error} />
        <AppButton
          label={t(
            signIn.error?.isTransient ? 'common.retry' : 'signIn.submit',
          )}
          loading={signIn.isPending}
          onPress={() =>
            isComplete
              ? submit(code)
              : showToast('info', t('signIn.incomplete'))
          }
        />
      </Footer>
    </>
  );
}
