import { z } from 'zod';

import { idSchema } from '../common';

export const APP_URL_PREFIX = 'crosscourt://';

const LINK_TYPES = [
  'group',
  'ladder',
  'tournament',
  'match',
  'profile',
  'session',
  'post',
  'thread',
  'invite',
] as const;

export const appLinkSchema = z.object({ type: z.enum(LINK_TYPES), id: idSchema });

/** A screen that a post, message, notification or URL can open. The id of an `invite` is its code. */
export type AppLink = z.output<typeof appLinkSchema>;

export function formatLinkPath(link: AppLink): string {
  return `${link.type}/${link.id}`;
}

/** Returns the HTTPS URL that opens `link` from outside the app. */
export function formatLinkUrl(link: AppLink, linkBaseUrl: string): string {
  return `${linkBaseUrl}/${formatLinkPath(link)}`;
}

/** Parses "type/id", ignoring surrounding slashes, a query and a fragment. Returns null for any other path. */
export function parseLinkPath(path: string): AppLink | null {
  const [, type, id] = /^\/*([^/]+)\/([^/?#]+)\/?(?:[?#].*)?$/.exec(path) ?? [];
  return appLinkSchema.safeParse({ type: type?.toLowerCase(), id }).data ?? null;
}

/** Parses a URL under the app's scheme or under `linkBaseUrl`. Returns null for any other URL. */
export function parseLinkUrl(url: string, linkBaseUrl: string): AppLink | null {
  const trimmedUrl = url.trim();
  const prefix = [APP_URL_PREFIX, `${linkBaseUrl}/`].find((candidate) =>
    trimmedUrl.toLowerCase().startsWith(candidate.toLowerCase()),
  );
  return prefix === undefined ? null : parseLinkPath(trimmedUrl.slice(prefix.length));
}
