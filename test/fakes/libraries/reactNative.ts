import { device } from '../android/device';

function listen(event: string, listener: (value: string) => unknown) {
  const { events } = device;
  events.on(event, listener);
  return { remove: () => void events.off(event, listener) };
}

export const AccessibilityInfo = { isScreenReaderEnabled: async () => device.screenReaderEnabled };

export const AppState = {
  get currentState() {
    return device.foreground ? 'active' : 'background';
  },
  addEventListener: listen,
};

export const BackHandler = { addEventListener: listen };

export const I18nManager = {
  swapLeftAndRightInRTL: (enabled: boolean) => void (device.seen.swapsLeftAndRight = enabled),
};

export const Linking = { addEventListener: listen };
