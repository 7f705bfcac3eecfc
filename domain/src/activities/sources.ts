import type { MatchSource } from './types';

/** Returns true for a ladder challenge or a tournament fixture. */
export function isCompetitionSource(source: MatchSource | null): boolean {
  return source?.type === 'challenge' || source?.type === 'fixture';
}

/** Returns a string that identifies `source` among the sources of every type. */
export function getMatchSourceKey(source: MatchSource): string {
  switch (source.type) {
    case 'challenge':
      return `challenge/${source.challengeId}`;
    case 'fixture':
      return `fixture/${source.tournamentId}/${source.fixtureId}`;
    case 'session':
      return `session/${source.sessionId}`;
    case 'proposal':
      return `proposal/${source.proposalId}`;
  }
}
