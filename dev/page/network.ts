import { PortError, type Connection, type Ports, type TransferRequest } from '@/ports';
import type { PhoneLink } from './connect';

const OFFLINE: Connection = { online: false, wifi: false };

type LocalParts = Pick<TransferRequest, 'signal'> & Partial<Pick<TransferRequest, 'onProgress'>>;

/** The browser's own offline state counts as airplane mode, beside the panel's. */
export function createNetworkPorts({
  remote,
  events,
}: PhoneLink): Pick<Ports, 'http' | 'transfer' | 'connection'> {
  const network = remote('network');
  let lastId = 0;

  async function send<Request extends LocalParts, Result>(
    call: (id: number, request: Omit<Request, keyof LocalParts>) => Promise<Result>,
    { signal, onProgress, ...request }: Request,
  ): Promise<Result> {
    if (!navigator.onLine) throw new PortError('host-not-found');
    const id = ++lastId;
    const settled = new AbortController();
    const abort = () => void network.abort(id);
    if (onProgress) events.progress.set(id, onProgress);
    try {
      return await new Promise<Result>((resolve, reject) => {
        function cut() {
          abort();
          reject(new PortError('connection'));
        }
        call(id, request).then(resolve, reject);
        if (signal.aborted) abort();
        signal.addEventListener('abort', abort, settled);
        window.addEventListener('offline', cut, settled);
      });
    } finally {
      settled.abort();
      events.progress.delete(id);
    }
  }

  const current = async () => (navigator.onLine ? network.connection() : OFFLINE);
  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => void current().then(events.connection.emit));
  }

  return {
    http: {
      headers: (request) => send(network.headers, request),
      range: (request) => send(network.range, request),
    },
    transfer: { run: (request) => send(network.transfer, request) },
    connection: { current, subscribe: events.connection.subscribe },
  };
}
