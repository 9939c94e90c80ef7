import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ActionButton } from '@/components/ui/ActionButton';
import { CenteredMessage } from '@/components/ui/CenteredMessage';
import { getErrorText } from '@/components/ui/errorText';
import { InlineError } from '@/components/ui/InlineError';
import { RESEND_DELAY_SECONDS, SIGN_IN_CODE_LENGTH } from '@/constants/limits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSendEmailCodeMutation } from '@/store/api/accountEndpoints';
import { useStoreDispatch } from '@/store/hooks';
import { signInWithEmailCode } from '@/store/thunks/session';

import { CodeInput } from './CodeInput';

export interface CodeChallenge {
  email: string;
  /** Set when the code also links a social identity to the account. */
  linkToken?: string;
}

interface CodeStepProps {
  challenge: CodeChallenge;
  onChangeEmail: () => void;
}

export function CodeStep({ challenge, onChangeEmail }: CodeStepProps) {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const [sendEmailCode] = useSendEmailCodeMutation();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();
  const [secondsUntilResend, restartCountdown] = useCountdown(RESEND_DELAY_SECONDS);

  function showError(error: unknown) {
    setErrorMessage(getErrorText(error));
  }

  const [submitCode, isSubmitting] = useAsyncAction(
    (digits: string) => dispatch(signInWithEmailCode({ ...challenge, code: digits })),
    showError,
  );

  function changeCode(digits: string) {
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === SIGN_IN_CODE_LENGTH && digits !== code) submitCode(digits);
  }

  const [resendCode, isResending] = useAsyncAction(async () => {
    await sendEmailCode({ email: challenge.email }).unwrap();
    changeCode('');
    restartCountdown();
  }, showError);

  return (
    <>
      <CenteredMessage
        icon="mail-unread-outline"
        title={t('account.codeTitle')}
        titleVariant="screenTitle"
        body={t(challenge.linkToken ? 'account.linkBody' : 'account.codeBody', {
          email: challenge.email,
        })}
      />
      <CodeInput code={code} hasError={errorMessage !== undefined} onChange={changeCode} />
      {errorMessage && <InlineError message={errorMessage} />}
      <ActionButton
        label={t('account.signIn')}
        disabled={code.length < SIGN_IN_CODE_LENGTH}
        isBusy={isSubmitting}
        onPress={() => submitCode(code)}
      />
      <View>
        <ActionButton
          variant="text"
          label={
            secondsUntilResend > 0
              ? t('account.resendIn', { seconds: secondsUntilResend })
              : t('account.resend')
          }
          disabled={secondsUntilResend > 0}
          isBusy={isResending}
          onPress={resendCode}
        />
        <ActionButton variant="text" label={t('account.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
}

/** Counts down by the clock, because timers pause while the user is in their mail app. */
function useCountdown(durationSeconds: number) {
  const [startTimeMs, setStartTimeMs] = useState(Date.now);
  const [elapsedSeconds, setElapsedSeconds] = useState(0);

  useEffect(() => {
    const timer = setInterval(
      () => setElapsedSeconds(Math.round((Date.now() - startTimeMs) / 1000)),
      1000,
    );
    return () => clearInterval(timer);
  }, [startTimeMs]);

  function restartCountdown() {
    setStartTimeMs(Date.now());
    setElapsedSeconds(0);
  }

  return [Math.max(0, durationSeconds - elapsedSeconds), restartCountdown] as const;
}
