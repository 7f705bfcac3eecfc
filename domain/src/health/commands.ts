export const healthCommands = {};
