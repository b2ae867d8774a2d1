export { ServicesContext, useServices } from './ServicesContext';
export * from './types';
