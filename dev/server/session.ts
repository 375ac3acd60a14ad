import { createBirpc, type BirpcReturn } from 'birpc';
import type { WebSocket } from 'ws';
import type { LinkProvider } from '@/ports';
import { WIRE, type AdNetwork, type PageCalls, type PhoneCalls } from '../bridge';
import type { ConnectionMode, NodePhone } from '../phone';
import type { PanelCalls } from './panel';

interface SessionOptions {
  phone: NodePhone;
  linkProvider: LinkProvider;
  ads: AdNetwork;
  panel: PanelCalls;
  mediaKey: string;
}

const NOTICES: (keyof PageCalls)[] = [
  'connectionChanged',
  'foregroundChanged',
  'textShared',
  'crashed',
  'progressed',
];

/** Methods are looked up at each call, so a test can replace one while the app runs. */
const flatten = (calls: PhoneCalls) =>
  Object.fromEntries(
    Object.entries(calls).flatMap(([group, methods]) =>
      Object.keys(methods).map((name) => [
        `${group}.${name}`,
        (...args: unknown[]) => methods[name](...args),
      ]),
    ),
  );

export type Session = ReturnType<typeof openSession>;

/** One run of the app. When its page goes, its requests stop as if Android had killed it. */
export function openSession(socket: WebSocket, { phone, mediaKey, ...given }: SessionOptions) {
  const { ports, controls } = phone;
  const { keyValue, statusFolders, files, gallery, apps, background, shell } = ports;
  const { keepAwake, vibrate, setWindowColor, hideSplash } = shell;
  const requests = new Map<number, AbortController>();
  let interrupted: ConnectionMode | undefined;

  function abortable<Result>(id: number, run: (signal: AbortSignal) => Promise<Result>) {
    const controller = new AbortController();
    requests.set(id, controller);
    return run(controller.signal).finally(() => requests.delete(id));
  }

  function setBrowserOnline(online: boolean) {
    if (online) {
      controls.setConnection(interrupted ?? controls.connection());
      interrupted = undefined;
    } else {
      interrupted ??= controls.connection();
      controls.setConnection('offline');
    }
  }

  const calls: PhoneCalls = {
    ...given,
    keyValue,
    files,
    gallery,
    apps,
    background,
    crashReporter: ports.crashReporter!,
    statusFolders,
    sharing: {
      send: (outgoing) => ports.sharing.send(outgoing),
      sendTo: (packageName, outgoing) => ports.sharing.sendTo(packageName, outgoing),
    },
    shell: { keepAwake, vibrate, setWindowColor, hideSplash },
    network: {
      headers: (id, request) =>
        abortable(id, (signal) => ports.http.headers({ ...request, signal })),
      range: (id, request) => abortable(id, (signal) => ports.http.range({ ...request, signal })),
      transfer(id, request) {
        function onProgress(done: number, total: number | null) {
          if (!page.$closed) void page.progressed(id, done, total);
        }
        return abortable(id, (signal) => ports.transfer.run({ ...request, signal, onProgress }));
      },
      abort: (id) => requests.get(id)?.abort(),
      connection: ports.connection.current,
      setBrowserOnline,
    },
    picker: {
      browse: controls.browse,
      answer(hintUri, folder) {
        controls.answerPicker(folder);
        return ports.statusFolders.pick(hintUri);
      },
    },
    session: { begin: () => ({ mediaKey, foreground: shell.isForeground() }) },
  };

  const page: BirpcReturn<PageCalls, object> = createBirpc<PageCalls, object>(flatten(calls), {
    ...WIRE,
    eventNames: NOTICES,
    post: (data) => socket.send(data),
    on: (receive) => void socket.on('message', receive),
    off: (receive) => void socket.off('message', receive),
    onGeneralError() {
      socket.terminate();
      return true;
    },
  });

  const subscriptions = [
    ports.connection.subscribe(page.connectionChanged),
    ports.sharing.subscribeToText(page.textShared),
    shell.subscribeToForeground(page.foregroundChanged),
    shell.subscribeToCrashes(page.crashed),
  ];

  function end(closeCode?: number) {
    if (page.$closed) return;
    subscriptions.forEach((unsubscribe) => unsubscribe());
    requests.forEach((controller) => controller.abort());
    setBrowserOnline(true);
    shell.keepAwake(false);
    controls.setForeground(true);
    page.$close();
    socket.close(closeCode);
  }
  socket.on('close', () => end()).on('error', () => end());

  return { page, end };
}
