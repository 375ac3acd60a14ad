import { createStore } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, type Settings } from '@/models/settings';

export const createSettingsState = () => createStore<Settings>(() => DEFAULT_SETTINGS);
