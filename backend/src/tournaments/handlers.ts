import { awardWalkover } from './awardWalkover';
import {
  createTournament,
  deleteTournament,
  openTournament,
  startTournament,
  updateTournament,
} from './lifecycle';
import { addTournamentEntries, moveTournamentSeed, resetTournamentSeeds } from './organiserEntries';
import {
  answerTournamentInvitation,
  cancelTournamentInvitation,
  enterTournament,
  inviteTournamentPartner,
} from './playerEntries';
import { removeTournamentEntry, withdrawFromTournament } from './withdrawals';

export const tournamentHandlers = {
  addTournamentEntries,
  answerTournamentInvitation,
  awardWalkover,
  cancelTournamentInvitation,
  createTournament,
  deleteTournament,
  enterTournament,
  inviteTournamentPartner,
  moveTournamentSeed,
  openTournament,
  removeTournamentEntry,
  resetTournamentSeeds,
  startTournament,
  updateTournament,
  withdrawFromTournament,
};
