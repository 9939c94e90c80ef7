import { range, sortBy } from 'es-toolkit';

import { addCalendarDays } from '@/lib/dates';
import { buildTitleLink } from '@/lib/deepLinks';
import { setDeviceTime, setTimeZone } from '@/test/deviceClock';
import { importCatalogLines, importTitle, importTitles } from '@/test/serverClient';
import {
  applyFollowAction,
  createDevice,
  createPremiumDevice,
  dispatchAndWait,
  followEntries,
  listFeedItemIds,
  restartDevice,
} from '@/test/testDevice';

import { refreshDeviceState, refreshInBackground } from './lifecycle';
import { changePreferences, setMediaTypeEnabled } from './preferences';
import { createAppStore } from '../createAppStore';
import { selectNotificationPermission } from '../slices/deviceSlice';

// The server returns a followed movie whatever its date, so these tests fix the device's clock.
const releaseDate = '2027-03-19';

let movie;

beforeEach(async () => {
  setTimeZone('UTC');
  setDeviceTime('2027-03-17T12:00:00Z');
  movie = await importTitle({ title: 'Tom & Jerry', releaseDate });
});

async function createFollowingDevice(options?) {
  const device = await createDevice(options);
  await followEntries(device, [movie]);
  return device;
}

function listPendingTimes({ services }) {
  return sortBy([...services.notificationScheduler.pendingById.values()], ['timeMs']).map(
    ({ timeMs }) => new Date(timeMs).toISOString(),
  );
}

/** Lets the operating system deliver what is due at `timestamp`, then opens the app. */
async function openAppAt(device, timestamp) {
  setDeviceTime(timestamp);
  device.services.notificationScheduler.takeDueNotifications(Date.now());
  await dispatchAndWait(device, refreshDeviceState());
}

describe('the permission', () => {
  it('is not requested at launch', async () => {
    const { store } = await createDevice();

    expect(selectNotificationPermission(store.getState())).toBe('undetermined');
  });

  it('is requested once, after the first follow', async () => {
    const device = await createDevice({ permission: 'denied' });
    const requestPermission = jest.spyOn(device.services.pushGateway, 'requestPermission');

    for (const action of ['follow', 'unfollow', 'follow']) {
      await applyFollowAction(device, action, movie);
    }

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });

  it('schedules nothing while denied', async () => {
    const device = await createFollowingDevice({ permission: 'denied' });

    expect(listPendingTimes(device)).toEqual([]);
  });

  it.each([
    ['denied', 'granted', 1],
    ['granted', 'denied', 0],
  ] as const)('changed from %s to %s applies on return', async (permission, next, count) => {
    const device = await createFollowingDevice({ permission });
    device.services.pushGateway.setPermission(next);

    await dispatchAndWait(device, refreshDeviceState());

    expect(listPendingTimes(device)).toHaveLength(count);
  });
});

describe('the local schedule', () => {
  it('holds "Out today" with a link to Detail, at hour 9', async () => {
    const { services } = await createFollowingDevice();

    expect([...services.notificationScheduler.pendingById.values()]).toEqual([
      {
        releaseId: `${movie.id}/theatrical/${releaseDate}`,
        title: 'Out today: Tom & Jerry',
        url: buildTitleLink(movie.id),
        timeMs: Date.parse('2027-03-19T09:00:00Z'),
      },
    ]);
  });

  it('holds the next 60, and is refilled after a delivery', async () => {
    const dates = range(62).map((dayCount) => addCalendarDays(releaseDate, dayCount));
    const device = await createPremiumDevice();
    await followEntries(device, await importTitles(dates.map((date) => ({ releaseDate: date }))));

    await openAppAt(device, '2027-03-19T10:00:00Z');

    const expected = dates.slice(1, 61).map((date) => `${date}T09:00:00.000Z`);
    expect(listPendingTimes(device)).toEqual(expected);
  });

  it.each(['unfollow', 'mute', 'hide', 'complete'] as const)('is cleared by %s', async (action) => {
    const device = await createPremiumDevice();
    await followEntries(device, [movie]);

    await applyFollowAction(device, action, movie);

    expect(listPendingTimes(device)).toEqual([]);
  });

  it('drops a type whose notifications are off, which stays in the feed', async () => {
    const device = await createFollowingDevice();

    await dispatchAndWait(device, setMediaTypeEnabled('notifyTypes', 'movie', false));

    expect(listPendingTimes(device)).toEqual([]);
    expect(listFeedItemIds(device)).toEqual([movie.id]);
  });

  it('keeps a type that is off in the feed', async () => {
    const device = await createFollowingDevice();

    await dispatchAndWait(device, setMediaTypeEnabled('feedTypes', 'movie', false));

    expect(listPendingTimes(device)).toHaveLength(1);
    expect(listFeedItemIds(device)).toEqual([]);
  });

  it('does not schedule an unchanged notification again', async () => {
    const device = await createFollowingDevice();
    const schedule = jest.spyOn(device.services.notificationScheduler, 'scheduleNotification');

    await openAppAt(device, '2027-03-18T12:00:00Z');

    expect(schedule).not.toHaveBeenCalled();
  });

  it('schedules a listed notification again after a launch', async () => {
    const { services } = await createFollowingDevice();
    const schedule = jest.spyOn(services.notificationScheduler, 'scheduleNotification');

    await createAppStore(services).dispatch(refreshInBackground());

    expect(schedule).toHaveBeenCalledTimes(1);
  });

  it('restores a notification that the operating system dropped', async () => {
    const device = await createFollowingDevice();
    device.services.notificationScheduler.pendingById.clear();

    await openAppAt(device, '2027-03-18T12:00:00Z');

    expect(listPendingTimes(device)).toEqual(['2027-03-19T09:00:00.000Z']);
  });

  it('does not cancel a notification that Android delivers late', async () => {
    const device = await createFollowingDevice();
    setDeviceTime('2027-03-19T09:20:00Z');

    await dispatchAndWait(device, refreshDeviceState());

    expect(listPendingTimes(device)).toEqual(['2027-03-19T09:00:00.000Z']);
  });

  it('picks up a moved date when the system starts the app for a background refresh', async () => {
    const device = await createFollowingDevice();
    await importCatalogLines([{ ...movie, releaseDate: '2027-04-02' }]);

    await createAppStore(device.services).dispatch(refreshInBackground());

    expect(listPendingTimes(device)).toEqual(['2027-04-02T09:00:00.000Z']);
  });
});

describe('on release day, before the notification', () => {
  let device;

  beforeEach(async () => {
    device = await createFollowingDevice();
    await openAppAt(device, '2027-03-19T08:00:00Z');
  });

  it.each([
    ['east past the hour', 'Asia/Tokyo', '2027-03-19T08:00:05.000Z'],
    ['west', 'America/Los_Angeles', '2027-03-19T16:00:00.000Z'],
  ])('flying %s moves it', async (_, timeZone, expected) => {
    setTimeZone(timeZone);

    await dispatchAndWait(device, refreshDeviceState());

    expect(listPendingTimes(device)).toEqual([expected]);
  });

  it.each([
    [7, '2027-03-19T08:00:05.000Z'],
    [20, '2027-03-19T20:00:00.000Z'],
  ])('changing the hour to %i moves it to %s', async (notifyHourLocal, expected) => {
    await dispatchAndWait(device, changePreferences({ notifyHourLocal }));

    expect(listPendingTimes(device)).toEqual([expected]);
  });
});

describe('on release day, after the notification and a restart', () => {
  let device;

  beforeEach(async () => {
    device = await createFollowingDevice();
    await openAppAt(device, '2027-03-19T10:00:00Z');
    device = await restartDevice(device);
  });

  it('flying west does not repeat it', async () => {
    setTimeZone('America/Los_Angeles');

    await dispatchAndWait(device, refreshDeviceState());

    expect(listPendingTimes(device)).toEqual([]);
  });

  it('a later hour does not repeat it', async () => {
    await dispatchAndWait(device, changePreferences({ notifyHourLocal: 20 }));

    expect(listPendingTimes(device)).toEqual([]);
  });

  it('following another title of that day schedules nothing', async () => {
    await followEntries(device, [await importTitle({ releaseDate })]);

    expect(listPendingTimes(device)).toEqual([]);
  });

  it('a postponement notifies again on the new date', async () => {
    await importCatalogLines([{ ...movie, releaseDate: '2027-03-20' }]);

    await dispatchAndWait(device, refreshInBackground());

    expect(listPendingTimes(device)).toEqual(['2027-03-20T09:00:00.000Z']);
  });
});
