export type OpenPlayErrorCode = never;
