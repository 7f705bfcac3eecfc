export const ladderHandlers = {};
