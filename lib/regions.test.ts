import { listRegions } from './regions';

it.each([
  ['', 'DE'],
  [' uk ', 'GB'],
  ['usa', 'US'],
  ['in', 'IN'],
  ['Réunion', 'RE'],
])('for filter text "%s" and current region DE, lists %s first', (filterText, expectedCode) => {
  expect(listRegions(filterText, 'DE')[0].code).toBe(expectedCode);
});
