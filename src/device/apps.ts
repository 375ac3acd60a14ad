import { openApplication } from 'expo-intent-launcher';
import Share from 'react-native-share';
import type { AppsPort } from '@/ports';
import { guarded } from './errors';

export const apps: AppsPort = {
  isInstalled: guarded(async (name) => (await Share.isPackageInstalled(name)).isInstalled),
  open: guarded(openApplication, 'not-found'),
};
