export * from './commands';
export * from './settings';
export * from './sportLevels';
export * from './types';
