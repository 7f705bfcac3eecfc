import { z } from 'zod';

import { type AppLink, appLinkSchema, parseLinkUrl } from './links';

export const MAX_ATTACHED_LINK_COUNT = 3;

/** The links of one post or message. */
export const attachedLinksSchema = z
  .array(appLinkSchema)
  .max(MAX_ATTACHED_LINK_COUNT, `Attach at most ${MAX_ATTACHED_LINK_COUNT} links.`);

/** A URL of any scheme, without the punctuation that follows it in a sentence. */
const URL_PATTERN = /(\b[a-z]{2,16}:\/\/\S*[^\s.,;:!?)\]>"'’”])/i;

interface TextSegment {
  text: string;
  isUrl: boolean;
}

export interface TextWithLinks {
  text: string;
  links: AppLink[];
}

/** Splits `text` into URLs and the text between them. The segments concatenate to `text`. */
export function splitTextAtUrls(text: string): TextSegment[] {
  // `split` puts each match of the capturing group at an odd index.
  return text
    .split(URL_PATTERN)
    .map((segmentText, index) => ({ text: segmentText, isUrl: index % 2 === 1 }))
    .filter((segment) => segment.text !== '');
}

function hasLink(links: readonly AppLink[], { type, id }: AppLink): boolean {
  return links.some((link) => link.type === type && link.id === id);
}

/** Returns `links` with `link` appended, unless it is already there or the list is full. */
export function attachLink(links: AppLink[], link: AppLink): AppLink[] {
  return hasLink(links, link) || links.length >= MAX_ATTACHED_LINK_COUNT ? links : [...links, link];
}

/**
 * Moves the app's own URLs out of `text` and appends them to `attachedLinks`. Other URLs, and those
 * beyond `MAX_ATTACHED_LINK_COUNT`, stay in the text.
 */
export function extractLinks(
  text: string,
  linkBaseUrl: string,
  attachedLinks: AppLink[] = [],
): TextWithLinks {
  let links = attachedLinks;
  let remainingText = '';

  for (const segment of splitTextAtUrls(text)) {
    const link = segment.isUrl ? parseLinkUrl(segment.text, linkBaseUrl) : null;
    if (link) links = attachLink(links, link);

    const isAttached = link !== null && hasLink(links, link);
    remainingText = isAttached ? remainingText.trimEnd() : remainingText + segment.text;
  }
  return { text: remainingText === text ? text : remainingText.trim(), links };
}
