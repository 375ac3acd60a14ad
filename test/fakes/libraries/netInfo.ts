// @react-native-community/netinfo: internal/state.ts
import { nativeTurn } from '../android/calls';
import { device } from '../android/device';

const TYPES = { offline: 'none', mobile: 'cellular', wifi: 'wifi' };

const stateNow = () => ({
  type: TYPES[device.connection],
  isConnected: device.connection !== 'offline',
});

let reachabilityShouldRun = () => true;

export default {
  configure(options: { reachabilityShouldRun(): boolean }) {
    ({ reachabilityShouldRun } = options);
    device.events.removeAllListeners('connection');
  },
  /** Tells every listener too, whether or not anything has changed. */
  async refresh() {
    await nativeTurn();
    device.events.emit('connection');
    return stateNow();
  },
  addEventListener(listener: (state: ReturnType<typeof stateNow>) => void) {
    if (reachabilityShouldRun()) device.seen.reachabilityTests += 1;
    const tell = () => listener(stateNow());
    device.events.on('connection', tell);
    tell();
    return () => void device.events.off('connection', tell);
  },
};
