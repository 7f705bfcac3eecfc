export * from './commands';
export * from './errors';
export * from './inviteCodes';
export * from './membership';
export * from './types';
