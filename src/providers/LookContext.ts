import { createContext } from 'react';
import { LOOKS } from '@/constants/theme';

export const LookContext = createContext(LOOKS.light);
