export type TournamentErrorCode = never;
