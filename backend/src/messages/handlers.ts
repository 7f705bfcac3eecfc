export const messageHandlers = {};
