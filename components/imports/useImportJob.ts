import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { getErrorText } from '@/components/ui/errorText';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { ImportRequest } from '@/lib/api.gen';
import { type ApiError, isApiError } from '@/store/api/apiError';
import { useStoreDispatch } from '@/store/hooks';
import { runImportJob } from '@/store/thunks/imports';

/** After these errors, the same input can succeed. */
const TEMPORARY_ERROR_CODES: readonly ApiError['code'][] = [
  'unreachable',
  'internal_error',
  'service_unavailable',
  'import_interrupted',
  'playlist_service_unavailable',
  'wishlist_store_unavailable',
];

/** Runs one card's import and opens its candidates. `buildRequest` yields undefined to abandon the import. */
export function useImportJob(
  buildRequest: (signal: AbortSignal) => ImportRequest | Promise<ImportRequest | undefined>,
  onImported?: () => void,
) {
  const dispatch = useStoreDispatch();
  const [error, setError] = useState<unknown>();
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runImport() {
    setError(undefined);
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;

    const request = await buildRequest(signal);
    const job =
      request && !signal.aborted ? await dispatch(runImportJob(request, signal)) : undefined;
    if (!job || signal.aborted) return;
    if (job.status === 'failed') {
      setError({ code: job.error });
      return;
    }
    onImported?.();
    router.push(`/import/${job.id}`);
  }

  const [startImport, isRunning] = useAsyncAction(runImport, setError);

  return {
    startImport: () => startImport(),
    cancelImport: () => controllerRef.current?.abort(),
    clearError: () => setError(undefined),
    isRunning,
    errorMessage: error ? getErrorText(error) : undefined,
    canRetry: isApiError(error) && TEMPORARY_ERROR_CODES.includes(error.code),
  };
}
