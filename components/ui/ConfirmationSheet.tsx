import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { ActionButton } from './ActionButton';
import { AppText } from './AppText';
import { getErrorText } from './errorText';
import { InlineError } from './InlineError';
import { ModalSheet } from './ModalSheet';

interface ConfirmationSheetProps {
  title: string;
  body: string;
  confirmLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function ConfirmationSheet({
  title,
  body,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmationSheetProps) {
  const { t } = useTranslation();
  const [errorMessage, setErrorMessage] = useState<string>();
  const [confirmAction, isPending] = useAsyncAction(
    () => onConfirm().then(onClose),
    (error) => setErrorMessage(getErrorText(error)),
  );

  return (
    <ModalSheet label={title} onClose={onClose}>
      <AppText role="heading" variant="headline">
        {title}
      </AppText>
      <AppText color="secondaryText">{body}</AppText>
      {errorMessage && <InlineError message={errorMessage} />}
      <ActionButton
        variant="destructive"
        label={confirmLabel}
        isBusy={isPending}
        onPress={confirmAction}
      />
      <ActionButton variant="filled" label={t('common.cancel')} onPress={onClose} />
    </ModalSheet>
  );
}
