import { createContext, use } from 'react';
import type { Billing } from '../services/billing';
import type { Clock } from '../services/clock';
import type { Push } from '../services/push';

/** What the entry hands to the app. */
export interface Services {
  billing: Billing;
  push: Push;
  clock: Clock;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside <App>.');
  return services;
}
