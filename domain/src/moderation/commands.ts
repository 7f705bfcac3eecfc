export const moderationCommands = {};
