export * from './dates';
export * from './numbers';
export * from './parseTypedNumber';
export * from './text';
