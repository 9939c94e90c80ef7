import { importTitle } from '@/test/serverClient';
import {
  createDevice,
  createMemberDevice,
  dispatchAndWait,
  followEntries,
} from '@/test/testDevice';

import { shareDataExport } from './dataExport';

async function exportData(device) {
  await dispatchAndWait(device, shareDataExport());
  return JSON.parse(device.services.systemUi.shareJsonFile.mock.lastCall[1]);
}

it("exports a guest's preferences and titled follows offline", async () => {
  const device = await createDevice({ networkMode: 'offline' });
  await followEntries(device, [await importTitle({ title: 'Salt Meridian' })]);

  expect(await exportData(device)).toMatchObject({
    account: null,
    preferences: { region: 'US' },
    follows: [{ title: 'Salt Meridian' }],
  });
});

it("exports a member's account with a follow that was still queued", async () => {
  const device = await createMemberDevice();
  device.services.network.setMode('offline');
  await followEntries(device, [await importTitle({ title: 'Salt Meridian' })]);
  device.services.network.setMode('online');

  expect(await exportData(device)).toMatchObject({
    account: { email: device.email },
    follows: [{ title: 'Salt Meridian' }],
  });
});
