export * from './commands';
export * from './types';
