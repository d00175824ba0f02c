export type EmailStatus = 'queued' | 'sent' | 'failed';
