export * from './billing';
export * from './notifications';
export { ServicesContext, useServices } from './ServicesContext';
export * from './types';
