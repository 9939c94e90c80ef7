import { useTranslation } from 'react-i18next';

import { ActionButton } from '@/components/ui/ActionButton';
import { TextField } from '@/components/ui/TextField';
import type { ImportRequest } from '@/lib/api.gen';

import { useImportJob } from './useImportJob';

interface ImportTextFormProps {
  label: string;
  placeholder: string;
  submitLabel: string;
  value: string;
  onChangeText: (text: string) => void;
  request: ImportRequest;
  onImported?: () => void;
}

/** A field for a link or a profile, and the button that imports it. The server validates the text. */
export function ImportTextForm({
  submitLabel,
  onChangeText,
  request,
  onImported,
  ...fieldProps
}: ImportTextFormProps) {
  const { t } = useTranslation();
  const { startImport, clearError, isRunning, errorMessage, canRetry } = useImportJob(
    () => request,
    onImported,
  );

  function changeText(text: string) {
    clearError();
    onChangeText(text);
  }

  return (
    <>
      <TextField
        {...fieldProps}
        isLabelHidden
        onChangeText={changeText}
        onSubmitEditing={startImport}
        errorMessage={errorMessage}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="go"
      />
      <ActionButton
        variant="filled"
        label={canRetry ? t('common.retry') : submitLabel}
        isBusy={isRunning}
        onPress={startImport}
      />
    </>
  );
}
