import { useRef, useState } from 'react';

/** Tracks whether `action` is in progress, ignores calls while it is, and passes a failure to `onError`. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  onError: (error: unknown) => void,
) {
  const [isPending, setIsPending] = useState(false);
  // A second tap can arrive before the render that shows isPending.
  const isPendingRef = useRef(false);

  function runAction(...actionArguments: Arguments) {
    if (isPendingRef.current) return;
    isPendingRef.current = true;
    setIsPending(true);
    action(...actionArguments)
      .catch(onError)
      .finally(() => {
        isPendingRef.current = false;
        setIsPending(false);
      });
  }

  return [runAction, isPending] as const;
}
