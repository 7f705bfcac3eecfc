export * from './arrays';
export * from './limits';
export * from './schemas';
export * from './search';
export * from './sports';
export * from './text';
export * from './time';
