import { createMemberDevice, createPremiumDevice } from '@/test/testDevice';

import { runImportJob } from './imports';

// The playlists are those of server/dev/fakeimport.
function importPlaylist({ store }, playlistId) {
  const request = {
    kind: 'playlist',
    playlistUrl: `https://www.deezer.com/playlist/${playlistId}`,
  };
  return store.dispatch(runImportJob(request, new AbortController().signal));
}

it('polls a job until it is done', async () => {
  const job = await importPlaylist(await createPremiumDevice(), 1001);

  expect(job).toMatchObject({ status: 'done', found: 8 });
});

it('resolves with the error code of a failed job', async () => {
  const job = await importPlaylist(await createPremiumDevice(), 1002);

  expect(job).toMatchObject({ status: 'failed', error: 'playlist_private' });
});

it('rejects for a free member', async () => {
  const job = importPlaylist(await createMemberDevice(), 1001);

  await expect(job).rejects.toMatchObject({ code: 'premium_required' });
});
