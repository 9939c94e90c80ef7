import fc from 'fast-check';

import { PROPERTY_SEED } from '@/test/arbitraries';
import { importMovies } from '@/test/serverClient';
import {
  applyFollowAction,
  createDevicePair,
  fetchServerFollows,
  reconnectDevice,
  restartDevice,
  setTier,
  syncDevice,
} from '@/test/testDevice';

import { selectLiveFollow, selectLiveFollows, selectUnsentChangeCount } from '../selectors/follows';
import { clockOffsetMeasured } from '../slices/sessionSlice';

const MOVIE_COUNT = 3;

const networkModeArbitrary = fc.constantFrom('online', 'offline', 'lostResponse');

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(1),
  movieIndex: fc.nat(MOVIE_COUNT - 1),
  // Absent in half of the steps, so that a mode lasts for a period.
  networkMode: fc.option(networkModeArbitrary, { freq: 2 }),
  action: fc.oneof(
    { weight: 3, arbitrary: fc.constant('toggle') },
    { weight: 3, arbitrary: fc.constantFrom('hide', 'restore', 'sync', 'restart') },
  ),
});

function getStatesByTargetId(follows) {
  return Object.fromEntries(follows.map(({ targetId, state }) => [targetId, state]));
}

async function createPremiumDevicePair() {
  const devices = await createDevicePair();
  for (const device of devices) {
    await setTier(device, 'premium');
    // A measured offset includes latency, which could reorder steps that are milliseconds apart.
    device.store.dispatch(clockOffsetMeasured(0));
  }
  return devices;
}

/** Returns the state that the latest action on each movie asked for, or undefined for an unfollow. */
async function runSteps(devices, movies, steps) {
  const networkModes = ['online', 'online'];
  const expectedStates = {};
  for (const { deviceIndex, movieIndex, networkMode, action } of steps) {
    const device = devices[deviceIndex];
    const movie = movies[movieIndex];
    networkModes[deviceIndex] = networkMode ?? networkModes[deviceIndex];
    device.services.network.setMode(networkModes[deviceIndex]);

    if (action === 'sync') {
      await syncDevice(device);
    } else if (action === 'restart') {
      devices[deviceIndex] = await restartDevice(device, {
        networkMode: networkModes[deviceIndex],
      });
    } else if (action === 'toggle' && selectLiveFollow(device.store.getState(), movie.id)) {
      await applyFollowAction(device, 'unfollow', movie);
      expectedStates[movie.id] = undefined;
    } else {
      await applyFollowAction(device, action === 'toggle' ? 'follow' : action, movie);
      expectedStates[movie.id] = action === 'hide' ? 'hidden' : 'active';
    }
  }
  return expectedStates;
}

it('converges two devices and the server on the latest action for each title', async () => {
  const movies = await importMovies(MOVIE_COUNT);
  const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 30, size: 'max' });

  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const devices = await createPremiumDevicePair();
    const expectedStates = await runSteps(devices, movies, steps);

    for (const device of [...devices, devices[0]]) await reconnectDevice(device);

    expect(getStatesByTargetId(await fetchServerFollows(devices[0]))).toEqual(expectedStates);
    for (const { store } of devices) {
      expect(getStatesByTargetId(selectLiveFollows(store.getState()))).toEqual(expectedStates);
      expect(selectUnsentChangeCount(store.getState())).toBe(0);
    }
    expect(devices[0].store.getState().follows).toEqual(devices[1].store.getState().follows);
  });

  await fc.assert(property, { seed: PROPERTY_SEED, numRuns: 20 });
}, 180_000);
