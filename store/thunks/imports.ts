import { delay } from 'es-toolkit';

import type { ImportJob, ImportRequest } from '@/lib/api.gen';

import { importEndpoints } from '../api/importEndpoints';
import { serverApi, UNTRACKED } from '../api/serverApi';
import type { AppThunk } from '../types';

const JOB_POLL_INTERVAL_MS = 400;

/** Starts a job and resolves when it is done or failed, or when `signal` aborts. Rejects with an ApiError. */
export function runImportJob(
  request: ImportRequest,
  signal: AbortSignal,
): AppThunk<Promise<ImportJob>> {
  return async (dispatch) => {
    const { startImport, getImport } = importEndpoints;
    let job = await dispatch(startImport.initiate(request, UNTRACKED)).unwrap();
    while ((job.status === 'pending' || job.status === 'running') && !signal.aborted) {
      await delay(JOB_POLL_INTERVAL_MS);
      job = await dispatch(
        getImport.initiate(job.id, { subscribe: false, forceRefetch: true }),
      ).unwrap();
    }
    if (request.kind === 'wishlist') dispatch(serverApi.util.invalidateTags(['Wishlist']));
    return job;
  };
}
