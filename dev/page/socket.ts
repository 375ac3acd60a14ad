import { SOCKET_PATH } from '../bridge';

interface SocketEvents {
  open: undefined;
  message: string;
  /** The close code. */
  close: number;
}

/** A WebSocket by way of public/relay.js. The worker is this page's alone, so it ends with it. */
export function openSocket() {
  const { port } = new SharedWorker('/relay.js', { name: crypto.randomUUID() });
  port.start();
  port.postMessage(`ws://${location.host}${SOCKET_PATH}`);
  return {
    send: (data: string) => port.postMessage(data),
    on<Type extends keyof SocketEvents>(type: Type, listener: (data: SocketEvents[Type]) => void) {
      port.addEventListener('message', ({ data: event }) => {
        if (event.type === type) listener(event.data);
      });
    },
  };
}
