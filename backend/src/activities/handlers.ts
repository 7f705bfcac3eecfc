import { confirmMatch } from './confirmMatch';
import { deleteActivity } from './deleteActivity';
import { disputeMatch } from './disputeMatch';
import { resolveDispute } from './resolveDispute';
import { saveActivity } from './saveActivity';

export const activityHandlers = { confirmMatch, deleteActivity, disputeMatch, resolveDispute, saveActivity };
