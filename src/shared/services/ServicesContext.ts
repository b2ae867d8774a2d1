import { createContext } from 'react';

import type { AppServices } from './types';
import { useRequiredContext } from '../hooks/useRequiredContext';

export const ServicesContext = createContext<AppServices | null>(null);
ServicesContext.displayName = 'ServicesContext';

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext);
}
