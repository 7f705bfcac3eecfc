export const healthHandlers = {};
