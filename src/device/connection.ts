import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import type { Connection, ConnectionPort } from '@/ports';
import { guarded } from './errors';

const connectionOf = ({ isConnected, type }: NetInfoState): Connection => ({
  // Null means not known yet.
  online: isConnected !== false,
  wifi: type === 'wifi' || type === 'ethernet',
});

export function createConnection(): ConnectionPort {
  // The library's reachability test would send requests to a server of Google's.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    current: guarded(async () => connectionOf(await NetInfo.refresh())),
    subscribe(listener) {
      let last: Connection | undefined;
      // Events also come with each refresh and each change in signal strength.
      return NetInfo.addEventListener((state) => {
        const next = connectionOf(state);
        if (next.online === last?.online && next.wifi === last.wifi) return;
        last = next;
        listener(next);
      });
    },
  };
}
