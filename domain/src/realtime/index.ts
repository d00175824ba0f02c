export * from './liveEvents';
