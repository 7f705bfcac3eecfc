export * from './commands';
export * from './metrics';
export * from './recordings';
export * from './types';
export * from './windows';
