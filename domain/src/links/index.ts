export * from './attachments';
export * from './commands';
export * from './links';
