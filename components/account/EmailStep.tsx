import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import appIcon from '@/assets/icon.png';
import { navigateBack } from '@/components/navigation/routing';
import { ActionButton } from '@/components/ui/ActionButton';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { getErrorText } from '@/components/ui/errorText';
import { TextField } from '@/components/ui/TextField';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSendEmailCodeMutation } from '@/store/api/accountEndpoints';
import { useStoreSelector } from '@/store/hooks';
import { selectLiveFollows } from '@/store/selectors/follows';

import type { CodeChallenge } from './CodeStep';
import { ProviderButtons } from './ProviderButtons';

interface EmailStepProps {
  email: string;
  onEmailChange: (email: string) => void;
  onCodeSent: (challenge: CodeChallenge) => void;
}

export function EmailStep({ email, onEmailChange, onCodeSent }: EmailStepProps) {
  const { t } = useTranslation();
  const followCount = useStoreSelector((state) => selectLiveFollows(state).length);
  const [sendEmailCode] = useSendEmailCodeMutation();
  const [errorMessage, setErrorMessage] = useState<string>();

  async function sendCode(challenge: CodeChallenge) {
    await sendEmailCode({ email: challenge.email }).unwrap();
    onCodeSent(challenge);
  }

  const [submitEmail, isSending] = useAsyncAction(
    () => sendCode({ email: email.trim() }),
    (error) => setErrorMessage(getErrorText(error)),
  );

  function changeEmail(text: string) {
    setErrorMessage(undefined);
    onEmailChange(text);
  }

  return (
    <>
      <CenteredMessage
        illustration={<Image source={appIcon} style={styles.appIcon} />}
        title={t('account.signInTitle')}
        titleVariant="screenTitle"
        body={t('account.signInBody', { count: followCount })}
      />
      <TextField
        label={t('account.emailLabel')}
        icon="mail-outline"
        value={email}
        onChangeText={changeEmail}
        onSubmitEditing={() => submitEmail()}
        errorMessage={errorMessage}
        placeholder={t('account.emailPlaceholder')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <ActionButton label={t('account.sendCode')} isBusy={isSending} onPress={submitEmail} />
      <ProviderButtons onLinkRequired={sendCode} />
      <ActionButton variant="text" label={t('account.keepBrowsing')} onPress={navigateBack} />
    </>
  );
}

const styles = StyleSheet.create({
  appIcon: { width: 76, height: 76, borderRadius: 18 },
});
