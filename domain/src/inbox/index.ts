export * from './inboxItem';
