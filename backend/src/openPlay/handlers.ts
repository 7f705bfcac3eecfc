export const openPlayHandlers = {};
