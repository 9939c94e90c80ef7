import ICAL from 'ical.js';

import { getDateFromToday } from '@/test/builders';
import { importCatalogLines, importTitle, serverClient } from '@/test/serverClient';
import { createMemberDevice, followEntries } from '@/test/testDevice';

import { accountEndpoints } from './accountEndpoints';

async function createFeedUrl(entry) {
  const device = await createMemberDevice();
  await followEntries(device, [entry]);
  const feed = await device.store.dispatch(accountEndpoints.createCalendarFeed.initiate()).unwrap();
  return feed.url;
}

async function fetchEvents(feedUrl) {
  const calendar = new ICAL.Component(ICAL.parse((await serverClient.get(feedUrl)).data));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

describe('the calendar feed, parsed with ical.js', () => {
  it('has an all-day event on the release date', async () => {
    const feedUrl = await createFeedUrl(await importTitle({ releaseDate: getDateFromToday(10) }));

    const [event] = await fetchEvents(feedUrl);

    expect(event.startDate.toString()).toBe(getDateFromToday(10));
    expect(event.endDate.toString()).toBe(getDateFromToday(11));
  });

  it.each([
    'Salt, Iron; and a \\n Backslash',
    'First Line\nEND:VEVENT\nBEGIN:VEVENT\nSUMMARY:Second Event',
    '千と千尋の神隠し🎬'.repeat(12),
  ])('keeps the title %j as the text of one event', async (title) => {
    const feedUrl = await createFeedUrl(await importTitle({ type: 'book', title }));

    const events = await fetchEvents(feedUrl);

    expect(events.map((event) => event.summary)).toEqual([title]);
  });

  it('keeps the UID of a postponed release', async () => {
    const movie = await importTitle();
    const feedUrl = await createFeedUrl(movie);
    const [{ uid }] = await fetchEvents(feedUrl);
    const releaseDate = getDateFromToday(40);
    await importCatalogLines([{ ...movie, releaseDate }]);

    const events = await fetchEvents(feedUrl);

    expect(events.map((event) => [event.uid, event.startDate.toString()])).toEqual([
      [uid, releaseDate],
    ]);
  });
});
