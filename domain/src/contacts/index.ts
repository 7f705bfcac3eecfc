export * from './commands';
export * from './contactStatus';
export * from './errors';
export * from './types';
