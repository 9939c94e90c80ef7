import { setTimeZone } from '@/test/deviceClock';
import { importMovies } from '@/test/serverClient';
import { createDevice, dispatchAndWait, followEntries } from '@/test/testDevice';

import { refreshDeviceState } from './lifecycle';

let device;

beforeEach(async () => {
  setTimeZone('Europe/London');
  device = await createDevice();
});

it('does not reload the app at launch', () => {
  expect(device.services.reloadApp).not.toHaveBeenCalled();
});

it('reloads the app after a time zone change', async () => {
  setTimeZone('Asia/Tokyo');

  await dispatchAndWait(device, refreshDeviceState());

  expect(device.services.reloadApp).toHaveBeenCalledTimes(1);
});

it('does not reload the app while a change is unsaved', async () => {
  device.services.storage.unwritableKeyPattern = /./;
  await followEntries(device, await importMovies(1));
  setTimeZone('Asia/Tokyo');

  await dispatchAndWait(device, refreshDeviceState());

  expect(device.services.reloadApp).not.toHaveBeenCalled();
});
