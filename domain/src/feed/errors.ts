export type FeedErrorCode = 'post_deleted' | 'not_author_or_admin';
