import type { Ports, TransferRequest } from '@/ports';
import type { PhoneLink } from './connect';

type LocalParts = Pick<TransferRequest, 'signal'> & Partial<Pick<TransferRequest, 'onProgress'>>;

export function createNetworkPorts({
  remote,
  events,
}: PhoneLink): Pick<Ports, 'http' | 'transfer' | 'connection'> {
  const network = remote('network');
  let lastId = 0;

  function send<Request extends LocalParts, Result>(
    call: (id: number, request: Omit<Request, keyof LocalParts>) => Promise<Result>,
    { signal, onProgress, ...request }: Request,
  ): Promise<Result> {
    const id = ++lastId;
    const abort = () => void network.abort(id);
    const answer = call(id, request);
    if (onProgress) events.progress.set(id, onProgress);
    if (signal.aborted) abort();
    signal.addEventListener('abort', abort);
    return answer.finally(() => {
      signal.removeEventListener('abort', abort);
      events.progress.delete(id);
    });
  }

  for (const event of ['online', 'offline']) {
    window.addEventListener(event, () => void network.setBrowserOnline(navigator.onLine));
  }

  return {
    http: {
      headers: (request) => send(network.headers, request),
      range: (request) => send(network.range, request),
    },
    transfer: { run: (request) => send(network.transfer, request) },
    connection: { current: network.connection, subscribe: events.connection.subscribe },
  };
}
