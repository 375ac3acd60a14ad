import { createBirpc } from 'birpc';
import { createStore } from 'zustand/vanilla';
import type { CrashCode } from '@/models/telemetry';
import type { Connection, TransferRequest } from '@/ports';
import { REPLACED, WIRE, type PageCalls, type PhoneCalls } from '../bridge';
import { createBackButton, createListeners, createMailbox } from '../phone/listeners';
import { drawFrame } from './frames';
import { breakRender } from './renderFault';
import { openSocket } from './socket';

type Remote<Group> = {
  [Name in keyof Group]: Group[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

/** What the system shows around and over the app. */
export interface SystemState {
  picker: { start: string; answer(folder: string | null): void } | null;
  /** The user has gone to the home screen. */
  away: boolean;
  windowColor: string | undefined;
  killed: 'replaced' | 'server-gone' | null;
}

export type PhoneLink = Awaited<ReturnType<typeof connect>>;

/** Opens the page's line to the Node phone. */
export async function connect() {
  const socket = openSocket();
  const system = createStore<SystemState>(() => ({
    picker: null,
    away: false,
    windowColor: undefined,
    killed: null,
  }));
  const events = {
    connection: createListeners<Connection>(),
    crashes: createListeners<CrashCode>(),
    sharedText: createMailbox<string>(),
    back: createBackButton(),
    progress: new Map<number, TransferRequest['onProgress']>(),
  };

  let backgroundTask: () => Promise<unknown>;
  const defineBackgroundTask = (task: typeof backgroundTask) => void (backgroundTask = task);

  function pressBack(): boolean {
    const { picker } = system.getState();
    picker?.answer(null);
    return picker !== null || events.back.press();
  }

  const rpc = createBirpc<Record<string, (...args: unknown[]) => unknown>, PageCalls>(
    {
      connectionChanged: events.connection.emit,
      foregroundChanged: (foreground) => system.setState({ away: !foreground }),
      textShared: events.sharedText.post,
      crashed: events.crashes.emit,
      progressed: (id, done, total) => events.progress.get(id)?.(done, total),
      pressBack,
      breakRender,
      runBackgroundTask: () => backgroundTask(),
      drawFrame,
    },
    { ...WIRE, post: socket.send, on: (receive) => socket.on('message', receive) },
  );

  const remote = <Group extends keyof PhoneCalls>(group: Group) =>
    new Proxy({} as Remote<PhoneCalls[Group]>, {
      get: (_, name) => rpc[`${group}.${String(name)}`],
    });

  socket.on('close', (code) => {
    system.setState({ killed: code === REPLACED ? 'replaced' : 'server-gone' });
  });
  await new Promise((resolve, reject) => {
    socket.on('open', resolve);
    socket.on('close', () => reject(new Error('The dev phone did not answer.')));
  });
  const { mediaKey, foreground } = await remote('session').begin();
  system.setState({ away: !foreground });

  return { remote, events, system, mediaKey, pressBack, defineBackgroundTask };
}
