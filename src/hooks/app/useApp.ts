import { use } from 'react';
import { ServicesContext } from '@/providers/ServicesContext';
import type { Services } from '@/services';

export function useApp(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useApp needs <App> above it');
  return services;
}
