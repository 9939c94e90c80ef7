import { buildCandidateRows, listMatchIds } from './importCandidates';

function buildCandidate(name, status, matchIds) {
  return { name, status, matches: matchIds.map((id) => ({ id, title: name })) };
}

const candidates = [
  buildCandidate('Marlo Vey', 'ambiguous', ['person:1', 'person:2']),
  buildCandidate('Paper Satellites', 'unmatched', []),
  buildCandidate('Odile Ngomé', 'followed', ['person:3']),
  buildCandidate('Velvet Antenna', 'new', ['person:4']),
];

it('lists new matches first, and the people of an ambiguous name under that name', () => {
  const actualKeys = buildCandidateRows(candidates).map((row) => row.key);

  expect(actualKeys).toEqual(['person:4', 'person:3', 'Marlo Vey', 'person:1', 'person:2']);
});

it('lists the match ids of the given statuses', () => {
  expect(listMatchIds(candidates, ['new', 'followed'])).toEqual(['person:3', 'person:4']);
});
