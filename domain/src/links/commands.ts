import { z } from 'zod';

import { appLinkSchema } from './links';
import type { Group } from '../groups/types';

export type JoinableGroup = Pick<Group, 'id' | 'name' | 'sport' | 'memberCount'>;

/** `joinableGroup` is the listed group whose members can read the target, or null if there is none. */
export type LinkResolution =
  | { status: 'available' }
  | { status: 'deleted' }
  | { status: 'members_only'; joinableGroup: JoinableGroup | null };

export const linkCommands = {
  /** Tells a deleted target from one that the caller may not read. */
  resolveLink: { input: z.object({ link: appLinkSchema }), output: z.custom<LinkResolution>() },
};
