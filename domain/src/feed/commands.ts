export const feedCommands = {};
