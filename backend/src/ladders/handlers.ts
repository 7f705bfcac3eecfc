import {
  addLadderEntries,
  createLadder,
  editLadder,
  orderLadderByRating,
  removeLadderEntry,
  reorderLadder,
  setLadderActive,
} from './adminCommands';
import {
  acceptChallenge,
  declineChallenge,
  extendChallenge,
  sendChallenge,
  withdrawChallenge,
} from './challengeCommands';
import {
  acceptLadderPartner,
  cancelLadderInvitation,
  endLadderAway,
  inviteLadderPartner,
  joinLadder,
  leaveLadder,
  startLadderAway,
} from './entryCommands';

export const ladderHandlers = {
  acceptChallenge,
  acceptLadderPartner,
  addLadderEntries,
  cancelLadderInvitation,
  createLadder,
  declineChallenge,
  editLadder,
  endLadderAway,
  extendChallenge,
  inviteLadderPartner,
  joinLadder,
  leaveLadder,
  orderLadderByRating,
  removeLadderEntry,
  reorderLadder,
  sendChallenge,
  setLadderActive,
  startLadderAway,
  withdrawChallenge,
};
