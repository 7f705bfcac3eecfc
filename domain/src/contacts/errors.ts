export type ContactErrorCode = never;
