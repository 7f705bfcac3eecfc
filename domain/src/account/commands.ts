import { z } from 'zod';

import { signInCodeSchema } from '../auth';

export const EXPORT_SECTIONS = [
  'profile',
  'photo',
  'settingsAndContacts',
  'activities',
  'notes',
  'healthSamples',
  'coachMessages',
  'notifications',
  'memberships',
  'challenges',
  'sessions',
  'posts',
  'comments',
  'reactions',
  'messages',
  'proposals',
  'reports',
] as const;

export type ExportSection = (typeof EXPORT_SECTIONS)[number];

/** The path of the last document of the previous page. */
const exportCursorSchema = z
  .string()
  .max(500)
  .regex(/^[\w-]+\/[\w-]+(\/[\w-]+\/[\w-]+)?$/)
  .nullable();

export const accountCommands = {
  /** Verifies the caller's own address. The token renews their sign-in, for actions that need a recent one. */
  verifyEmail: { input: z.object({ code: signInCodeSchema }), output: z.object({ customToken: z.string() }) },
  exportDataPage: {
    input: z.object({ section: z.enum(EXPORT_SECTIONS), cursor: exportCursorSchema }),
    output: z.object({ documents: z.array(z.unknown()), nextCursor: exportCursorSchema }),
  },
  deleteAccount: { input: z.object({}) },
};
