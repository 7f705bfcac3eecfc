export type FeedErrorCode = never;
