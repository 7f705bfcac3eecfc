import { z } from 'zod';

import { idSchema } from '../common';

export const contactCommands = {
  /** Sends a contact request, or accepts the one that `userId` has sent. */
  addContact: { input: z.object({ userId: idSchema }) },
  /** Removes a contact, declines their request, or cancels the caller's own. */
  removeContact: { input: z.object({ userId: idSchema }) },
};
