import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FormScreen } from '@/components/navigation/FormScreen';
import { navigateBack } from '@/components/navigation/routing';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { getErrorText } from '@/components/ui/errorText';
import { TextField } from '@/components/ui/TextField';
import { showSuccessToast } from '@/components/ui/toasts';
import { MAX_FEEDBACK_LENGTH, MIN_FEEDBACK_LENGTH } from '@/constants/limits';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { countCharacters } from '@/lib/text';
import { getAppVersion } from '@/services/appVersion';
import { useSendFeedbackMutation } from '@/store/api/accountEndpoints';
import { useStoreDispatch, useStoreSelector } from '@/store/hooks';
import { feedbackDraftChanged, selectFeedbackDraft } from '@/store/slices/feedbackSlice';

export function FeedbackScreen() {
  const { t } = useTranslation();
  const dispatch = useStoreDispatch();
  const draft = useStoreSelector(selectFeedbackDraft);
  const [sendFeedback] = useSendFeedbackMutation();
  const [errorMessage, setErrorMessage] = useState<string>();

  const text = draft.trim();
  const length = countCharacters(text);
  const excessLength = length - MAX_FEEDBACK_LENGTH;

  function changeDraft(nextDraft: string) {
    setErrorMessage(undefined);
    dispatch(feedbackDraftChanged(nextDraft));
  }

  async function sendDraft() {
    if (length < MIN_FEEDBACK_LENGTH) {
      setErrorMessage(t('settings.feedback.tooShort', { minimum: MIN_FEEDBACK_LENGTH }));
      return;
    }
    await sendFeedback({ text, appVersion: getAppVersion() }).unwrap();
    changeDraft('');
    showSuccessToast(t('settings.feedback.sent'));
    navigateBack();
  }

  const [submitDraft, isSending] = useAsyncAction(sendDraft, (error) =>
    setErrorMessage(t('settings.feedback.failed', { cause: getErrorText(error) })),
  );

  return (
    <FormScreen title={t('settings.feedback.title')}>
      <AppText color="secondaryText">{t('settings.feedback.introduction')}</AppText>
      <TextField
        label={t('settings.feedback.label')}
        placeholder={t('settings.feedback.placeholder')}
        value={draft}
        onChangeText={changeDraft}
        errorMessage={
          excessLength > 0 ? t('settings.feedback.tooLong', { count: excessLength }) : errorMessage
        }
        multiline
        textAlignVertical="top"
        style={styles.input}
      />
      <AppText
        variant="secondary"
        color={excessLength > 0 ? 'error' : 'secondaryText'}
        style={styles.counter}
      >
        {t('settings.feedback.counter', { length, maximum: MAX_FEEDBACK_LENGTH })}
      </AppText>
      <ActionButton
        label={t('settings.feedback.send')}
        disabled={excessLength > 0}
        isBusy={isSending}
        onPress={submitDraft}
      />
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 170, maxHeight: 240, paddingTop: 14, paddingBottom: 14 },
  counter: { marginTop: -10, textAlign: 'right' },
});
