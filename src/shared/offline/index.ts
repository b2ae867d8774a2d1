export type { QueuedWrite } from './WriteQueue';
export * from './WriteQueueProvider';
