export * from './commands';
export * from './links';
