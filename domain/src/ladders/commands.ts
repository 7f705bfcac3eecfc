export const ladderCommands = {};
