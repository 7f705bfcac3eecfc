export * from './calendar';
export * from './periods';
export * from './playerRecords';
export * from './ratingHistory';
export * from './records';
export * from './sportStats';
