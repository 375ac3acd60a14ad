import * as v from 'valibot';
import type { CrashCode } from '@/models/telemetry';
import { PortError, type Connection, type HttpPort, type Ports, type TransferPort } from '@/ports';
import type { NodePhone } from './phone';
import type { PanelCalls } from './server/panel';

export const SOCKET_PATH = '/phone/socket';
export const MEDIA_PATH = '/phone/media';
export const FRAME_PATH = '/phone/frame';
/** The socket's close code when a newer page has taken the phone. */
export const REPLACED = 4000;
/** The message of every error that is thrown on purpose. */
export const TEST_CRASH = 'Test crash';

/** Decides what the page's ad slot does. A rejection is a failed load. */
export interface AdNetwork {
  load(personalized: boolean): Promise<'banner' | 'empty'>;
}

/** A call whose signal and progress listener stay on the page, known to the server by an id. */
type Abortable<Call extends (request: never) => unknown> = (
  id: number,
  request: Omit<Parameters<Call>[0], 'signal' | 'onProgress'>,
) => ReturnType<Call>;

type WholePort = 'keyValue' | 'files' | 'gallery' | 'apps' | 'background' | 'linkProvider';

/** What the page can ask of the server. On the wire a call is named `group.method`. */
export interface PhoneCalls extends Required<Pick<Ports, WholePort | 'crashReporter'>> {
  statusFolders: Omit<Ports['statusFolders'], 'pick'>;
  sharing: Pick<Ports['sharing'], 'send' | 'sendTo'>;
  shell: Pick<Ports['shell'], 'keepAwake' | 'vibrate' | 'setWindowColor' | 'hideSplash'>;
  network: {
    headers: Abortable<HttpPort['headers']>;
    range: Abortable<HttpPort['range']>;
    transfer: Abortable<TransferPort['run']>;
    abort(id: number): void;
    connection(): Promise<Connection>;
    /** The browser going offline counts as airplane mode. */
    setBrowserOnline(online: boolean): void;
  };
  picker: {
    browse: NodePhone['controls']['browse'];
    answer(hintUri: string, folder: string | null): Promise<string | null>;
  };
  ads: AdNetwork;
  panel: PanelCalls;
  session: { begin(): { mediaKey: string; foreground: boolean } };
}

/** What the server can ask of the page. */
export interface PageCalls {
  connectionChanged(connection: Connection): void;
  foregroundChanged(foreground: boolean): void;
  textShared(text: string): void;
  crashed(code: CrashCode): void;
  progressed(id: number, doneBytes: number, totalBytes: number | null): void;
  pressBack(): boolean;
  runBackgroundTask(): Promise<unknown>;
  /** Makes the sample banner throw while it renders. False if none is showing. */
  breakRender(): boolean;
  /** A JPEG at the video's own size, or null if it cannot be decoded. */
  drawFrame(videoUrl: string): Promise<Uint8Array | null>;
}

export const mediaQuery = (key: string, uri: string) => new URLSearchParams({ key, uri });

function pack(_key: string, value: unknown) {
  if (value instanceof PortError) return { $error: value.code, status: value.status };
  if (value instanceof Error) return { $error: 'unknown' };
  if (!(value instanceof Uint8Array)) return value;
  return { $bytes: btoa(Array.from(value, (byte) => String.fromCharCode(byte)).join('')) };
}

type Packed = { $error?: PortError['code']; status?: number; $bytes?: string } | null;

function unpack(_key: string, value: Packed) {
  if (value?.$error) return new PortError(value.$error, value.status);
  if (value?.$bytes === undefined) return value;
  return Uint8Array.from(atob(value.$bytes), (character) => character.charCodeAt(0));
}

const messageSchema = v.looseObject({ t: v.string() });

/** birpc's options for both ends. A download may take any time, so no call times out. */
export const WIRE = {
  serialize: (message: unknown) => JSON.stringify(message, pack),
  deserialize: (data: unknown) => v.parse(messageSchema, JSON.parse(String(data), unpack)),
  timeout: -1,
};
