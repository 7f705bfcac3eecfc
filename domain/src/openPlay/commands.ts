export const openPlayCommands = {};
