import type { Ports } from '@/ports';

const never = new Promise<never>(() => undefined);

/** Ports for one life of the app. After `kill` nothing takes effect, settles or calls back. */
export function mortalPorts(ports: Ports) {
  let alive = true;
  const requests: AbortController[] = [];
  const underWay = new Set<Promise<unknown>>();
  const whileAlive =
    (run: (...args: any[]) => unknown) =>
    (...args: any[]) =>
      alive ? run(...args) : never;

  function tied(argument: any) {
    if (typeof argument === 'function') return whileAlive(argument);
    if (!argument?.signal) return argument;
    const request = new AbortController();
    if (argument.signal.aborted) request.abort();
    argument.signal.addEventListener('abort', () => request.abort());
    requests.push(request);
    return { ...argument, signal: request.signal };
  }

  const mortal = (call: (...args: any[]) => unknown) =>
    whileAlive((...args) => {
      const result = call(...args.map(tied));
      if (!(result instanceof Promise)) return result;
      underWay.add(result);
      return result.finally(whileAlive(() => underWay.delete(result)));
    });
  const mapValues = (object: object, map: (value: any) => unknown) =>
    Object.fromEntries(Object.entries(object).map(([name, value]) => [name, map(value)]));

  return {
    ports: mapValues(ports, (port) => mapValues(port, mortal)) as unknown as Ports,
    async kill() {
      alive = false;
      for (const request of requests) request.abort();
      await Promise.allSettled(underWay);
    },
  };
}
