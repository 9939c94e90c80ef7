import { importTitle } from '@/test/serverClient';
import {
  createMemberDevice,
  createPremiumDevice,
  followEntries,
  listFollowedIds,
  restartDevice,
  syncDevice,
} from '@/test/testDevice';

it('shows a follow from another device after one sync', async () => {
  const movie = await importTitle();
  const phone = await createPremiumDevice();
  const tablet = await restartDevice(await createMemberDevice({ email: phone.email }));
  await followEntries(phone, [movie]);

  await syncDevice(tablet);

  expect(listFollowedIds(tablet)).toEqual([movie.id]);
});
