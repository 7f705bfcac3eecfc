export * from './commands';
export * from './errors';
export * from './posts';
export * from './shareCard';
export * from './types';
