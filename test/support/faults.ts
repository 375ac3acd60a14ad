import { PortError, type Ports } from '@/ports';

const STORAGE_PORTS = ['keyValue', 'gallery', 'files', 'statusFolders'] as const;

/** `call` is such as `gallery.add`, and `proceed` makes the real call. */
export type Interceptor = (call: string, proceed: () => Promise<any>, args: any[]) => Promise<any>;

/** The same ports, with every call to storage going through the interceptor. */
export function intercept<P extends Pick<Ports, (typeof STORAGE_PORTS)[number]>>(
  ports: P,
  interceptor: Interceptor,
): P {
  const wrap = (name: string, port: any) =>
    Object.fromEntries(
      Object.keys(port).map((method) => [
        method,
        (...args: any[]) => interceptor(`${name}.${method}`, () => port[method](...args), args),
      ]),
    );
  return {
    ...ports,
    ...Object.fromEntries(STORAGE_PORTS.map((name) => [name, wrap(name, ports[name])])),
  };
}

/** Rejects, without making them, the calls for which `when` is true. */
export const failing =
  (
    when: (call: string, args: any[]) => boolean,
    code: PortError['code'] = 'unknown',
  ): Interceptor =>
  (call, proceed, args) =>
    when(call, args) ? Promise.reject(new PortError(code)) : proceed();

export const FAULTS = ['fail before', 'fail after', 'kill before', 'kill after'] as const;
export type Fault = (typeof FAULTS)[number];

/**
 * Once armed, strikes the call at `position`, before or after it takes effect. After a kill no call
 * takes effect or settles, so no `catch` or `finally` gets to tidy up.
 */
export function createFault(fault: Fault, position: number) {
  let remaining = Infinity;
  let struck: string | undefined;
  let dead = false;
  let die!: () => void;
  const death = new Promise<'killed'>((resolve) => (die = () => resolve('killed')));
  const never = new Promise<never>(() => undefined);

  const interceptor: Interceptor = async (call, proceed) => {
    if (dead) return never;
    if (struck || remaining-- > 0) return proceed();
    struck = call;
    if (fault.endsWith('after')) await proceed().catch(() => undefined);
    if (fault.startsWith('fail')) throw new PortError('unknown');
    dead = true;
    die();
    return never;
  };

  return { interceptor, death, arm: () => void (remaining = position), struck: () => struck };
}
