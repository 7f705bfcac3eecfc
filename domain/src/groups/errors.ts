export type GroupErrorCode = never;
