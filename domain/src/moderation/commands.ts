import { z } from 'zod';

import { idSchema } from '../common';
import { reportFormSchema, reportTargetSchema } from './reports';

export const moderationCommands = {
  blockPlayer: { input: z.object({ userId: idSchema }) },
  unblockPlayer: { input: z.object({ userId: idSchema }) },
  sendReport: { input: reportFormSchema.safeExtend({ reportId: idSchema, target: reportTargetSchema }) },
};
