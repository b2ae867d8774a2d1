export * from './errors';
export * from './generated/client';
export * from './transfers';
