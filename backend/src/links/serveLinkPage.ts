import {
  APP_URL_PREFIX,
  type AppLink,
  formatInviteCode,
  formatLinkPath,
  inviteCodeSchema,
  parseLinkPath,
} from '@crosscourt/domain';
import type { HttpsFunction, Request } from 'firebase-functions/https';

import { type LinkPageContent, renderLinkPage } from './renderLinkPage';

const PAGE_TEXTS: Record<AppLink['type'], Pick<LinkPageContent, 'title' | 'message'>> = {
  invite: { title: 'You’re invited', message: 'Play, log your scores and climb the ladder together.' },
  group: { title: 'See this group', message: 'Club news, ladders and tournaments in one place.' },
  ladder: { title: 'See this ladder', message: 'Find out who’s on top and who you can challenge.' },
  tournament: { title: 'Follow this tournament', message: 'Entries, the draw and results as they come in.' },
  match: { title: 'See this match', message: 'Who played, and how each set went.' },
  profile: { title: 'Meet this player', message: 'See their ratings and set up a match.' },
  session: { title: 'Come and play', message: 'See when and where this game is, and take a spot.' },
  post: { title: 'Read this post', message: 'Catch up with the group and add your comment.' },
  thread: { title: 'Open this chat', message: 'Pick up the conversation in the app.' },
};

const NOT_FOUND_CONTENT: LinkPageContent = {
  title: 'This link doesn’t work',
  message: 'Part of it may be missing. Ask whoever sent it for a new one.',
  appUrl: null,
  inviteCode: null,
};

const RESPONSE_HEADERS = {
  'Cache-Control': 'public, max-age=3600',
  'Content-Security-Policy': "default-src 'none'; style-src 'unsafe-inline'; frame-ancestors 'none'",
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

function getPageContent(link: AppLink): LinkPageContent | null {
  const content = {
    ...PAGE_TEXTS[link.type],
    appUrl: APP_URL_PREFIX + formatLinkPath(link),
    inviteCode: null,
  };
  if (link.type !== 'invite') return content;

  const code = inviteCodeSchema.safeParse(link.id).data;
  return code === undefined ? null : { ...content, inviteCode: formatInviteCode(code) };
}

/**
 * Serves `/{type}/{id}`. The page depends on the path alone and reads no data, so it cannot reveal a
 * name, or whether a target or an invite code exists.
 */
export function serveLinkPage(request: Request, response: Parameters<HttpsFunction>[1]): void {
  // A Hosting rewrite keeps the function's name in the path, and a direct call does not.
  const link = parseLinkPath(request.path.replace(/^\/link\//, ''));
  const content = link && getPageContent(link);

  response
    .status(content ? 200 : 404)
    .set(RESPONSE_HEADERS)
    .type('html')
    .send(renderLinkPage(content ?? NOT_FOUND_CONTENT));
}
