import { buildTitleLink, getTitleRoute } from './deepLinks';

it('keeps an id with reserved characters in one route segment', () => {
  expect(getTitleRoute(buildTitleLink('album:AC/DC?#'))).toBe('/title/album%3AAC%2FDC%3F%23');
});

it.each(['https://example.com/title/film:1', 'dueout://sign-in'])('has no route for %s', (url) => {
  expect(getTitleRoute(url)).toBeUndefined();
});
