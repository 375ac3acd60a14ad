import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LibraryQuery } from './library';

export type TabRoutes = {
  Statuses: undefined;
  Link: undefined;
  Library: { largestFirst: true } | undefined;
  Settings: undefined;
};

export type StackRoutes = {
  Onboarding: undefined;
  Consent: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  StatusPreview: { uris: string[]; uri: string };
  /** Without a query, the one item alone. */
  LibraryPreview: { id: string; query?: LibraryQuery };
  Downloads: undefined;
  Storage: undefined;
  Accounts: undefined;
  Help: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges into the library's
    interface RootParamList extends StackRoutes {}
  }
}
