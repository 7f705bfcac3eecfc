export const tournamentHandlers = {};
