import { cancelSession } from './cancelSession';
import { createSession } from './createSession';
import { inviteToSession } from './inviteToSession';
import { joinSession } from './joinSession';
import { leaveSession } from './leaveSession';
import { approveSessionRequest, declineSessionRequest, requestToJoinSession } from './levelRequests';
import { updateSession } from './updateSession';

export const openPlayHandlers = {
  approveSessionRequest,
  cancelSession,
  createSession,
  declineSessionRequest,
  inviteToSession,
  joinSession,
  leaveSession,
  requestToJoinSession,
  updateSession,
};
