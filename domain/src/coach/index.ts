export * from './context';
export * from './contextNotes';
export * from './errors';
export * from './questions';
export * from './replies';
export * from './savedReplies';
export * from './turns';
export * from './types';
