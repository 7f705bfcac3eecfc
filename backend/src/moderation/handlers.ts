import { blockPlayer, unblockPlayer } from './blocking';
import { sendReport } from './sendReport';

export const moderationHandlers = { blockPlayer, sendReport, unblockPlayer };
