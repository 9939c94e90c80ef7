import type { CandidateStatus, ImportCandidate, ImportMatch } from './api.gen';

export type CandidateListRow = { key: string } & (
  | { type: 'match'; match: ImportMatch; status: CandidateStatus }
  | { type: 'ambiguousName'; name: string }
);

const STATUS_ORDER: readonly CandidateStatus[] = [
  'new',
  'unfollowed',
  'declined',
  'followed',
  'ambiguous',
];

/** Lists the matched candidates by status. Each ambiguous name heads its own people. */
export function buildCandidateRows(candidates: ImportCandidate[]): CandidateListRow[] {
  const ordered = STATUS_ORDER.flatMap((status) =>
    candidates.filter((candidate) => candidate.status === status),
  );
  return ordered.flatMap(({ name, status, matches }): CandidateListRow[] => {
    const matchRows = matches.map((match): CandidateListRow => ({
      key: match.id,
      type: 'match',
      match,
      status,
    }));
    return status === 'ambiguous'
      ? [{ key: name, type: 'ambiguousName', name }, ...matchRows]
      : matchRows;
  });
}

export function listMatchIds(candidates: ImportCandidate[], statuses: CandidateStatus[]): string[] {
  return candidates
    .filter(({ status }) => statuses.includes(status))
    .flatMap(({ matches }) => matches.map((match) => match.id));
}
