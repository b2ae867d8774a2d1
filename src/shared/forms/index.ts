export { DiscardGuard } from './DiscardGuard';
export { FormTextField } from './FormTextField';
export * from './inputProps';
export * from './schemas';
