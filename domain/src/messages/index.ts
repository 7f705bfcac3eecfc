export * from './commands';
export * from './errors';
export * from './proposals';
export * from './threads';
export * from './types';
