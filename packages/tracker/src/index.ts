export type * from './Tracker';
export type * from './TrackerEvent';
export type * from './TrackerOutput';
export type * from './TrackerSnapshot';
