export const feedHandlers = {};
