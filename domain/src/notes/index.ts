export * from './notes';
export * from './ordering';
export * from './reminder';
export * from './search';
export * from './tags';
