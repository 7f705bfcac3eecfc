export * from './definition';
export * from './notifications';
