import { countCharacters, getMonogram, matchesFilterText, truncateText } from './text';

it.each([
  ['Amélie', ' AMELIE '],
  ['Søren Achterberg', 'soren'],
  ['The Cartographer’s Widow', "cartographer's"],
])('matches "%s" with filter text "%s"', (text, filterText) => {
  expect(matchesFilterText(text, filterText)).toBe(true);
});

it('treats pattern characters in filter text as text', () => {
  expect(matchesFilterText('Dune', '.*')).toBe(false);
});

it('counts a surrogate pair as one character', () => {
  expect(countCharacters('a🎬')).toBe(2);
});

it('truncates between code points', () => {
  expect(truncateText('🎬🎬🎬🎬', 3)).toBe('🎬🎬…');
});

it.each([
  ['Ursula K. Le Guin', 'UG'],
  ['björk', 'B'],
  ['', ''],
])('gives "%s" the monogram "%s"', (name, expected) => {
  expect(getMonogram(name)).toBe(expected);
});
