export * from './levels';
export * from './ratings';
