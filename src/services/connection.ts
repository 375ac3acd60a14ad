import type { Connection, Ports } from '@/ports';
import { createConnectionState } from '@/stores/connection';

export type ConnectionService = ReturnType<typeof createConnectionService>;

export function createConnectionService({ ports }: { ports: Pick<Ports, 'connection'> }) {
  const store = createConnectionState();
  ports.connection.subscribe((connection) => store.setState(connection));

  return {
    store,
    async refresh(): Promise<Connection> {
      store.setState(await ports.connection.current());
      return store.getState();
    },
  };
}
