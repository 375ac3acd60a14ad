import { createContext } from 'react';
import type { ServiceContainer } from '@/services';

export const ServicesContext = createContext<ServiceContainer | null>(null);
