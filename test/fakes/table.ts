import { fileURLToPath } from 'node:url';

const fake = (name: string) => fileURLToPath(new URL(`libraries/${name}.ts`, import.meta.url));

/** Each package that `src/device` imports, and the file that fakes it. Fits esbuild's `alias`. */
export const FAKE_LIBRARIES = {
  '@react-native-async-storage/async-storage': fake('asyncStorage'),
  '@react-native-community/netinfo': fake('netInfo'),
  'expo/fetch': fake('fetch'),
  'expo-background-task': fake('tasks'),
  'expo-clipboard': fake('system'),
  'expo-file-system': fake('fileSystem'),
  'expo-file-system/legacy': fake('legacyFileSystem'),
  'expo-haptics': fake('system'),
  'expo-intent-launcher': fake('system'),
  'expo-keep-awake': fake('system'),
  'expo-localization': fake('system'),
  'expo-media-library': fake('mediaLibrary'),
  'expo-sharing': fake('sharing'),
  'expo-splash-screen': fake('system'),
  'expo-system-ui': fake('system'),
  'expo-task-manager': fake('tasks'),
  'react-native': fake('reactNative'),
  'react-native-share': fake('sharing'),
};
