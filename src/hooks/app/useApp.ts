import { use } from 'react';
import { ServicesContext } from '@/providers/ServicesContext';
import type { ServiceContainer } from '@/services';

export function useApp(): ServiceContainer {
  const services = use(ServicesContext);
  if (!services) throw new Error('useApp needs <App> above it');
  return services;
}
