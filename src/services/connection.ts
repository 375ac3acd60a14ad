import type { Ports } from '@/ports';
import { createConnectionState } from '@/stores/connection';

export type ConnectionService = ReturnType<typeof createConnectionService>;

export function createConnectionService({ ports }: { ports: Pick<Ports, 'connection'> }) {
  const store = createConnectionState();
  ports.connection.subscribe((connection) => store.setState(connection));

  return {
    store,
    /** Never rejects: if the query fails, the store keeps the last known state. */
    async refresh(): Promise<void> {
      const connection = await ports.connection.current().catch(() => null);
      if (connection) store.setState(connection);
    },
  };
}
