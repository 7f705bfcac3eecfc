export type LadderErrorCode = never;
