export * from './checkIn';
export * from './days';
export * from './distance';
export * from './pace';
export * from './records';
export * from './reminders';
export * from './seats';
export * from './sync';
export * from './text';
export * from './time';

export * from './schemas/account';
export * from './schemas/attendance';
export * from './schemas/club';
export * as field from './schemas/fields';
export {
  errorSchema,
  SERVER_TIME_HEADER,
  type ErrorReply,
} from './schemas/fields';
export * from './schemas/live';
export * from './schemas/notice';
export * from './schemas/race';
export * from './schemas/raceImport';
export * from './schemas/report';
export * from './schemas/session';
