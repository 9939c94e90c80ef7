import { AppText } from '@/components/ui/AppText';
import { InlineError } from '@/components/ui/InlineError';

interface BillingNoticeProps {
  message: string;
  isError: boolean;
}

export function BillingNotice({ message, isError }: BillingNoticeProps) {
  if (isError) return <InlineError message={message} />;
  return (
    <AppText aria-live="polite" variant="secondary" weight="bold" color="secondaryText" isCentered>
      {message}
    </AppText>
  );
}
