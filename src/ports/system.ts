import type { CrashCode } from '@/models/telemetry';
import type { PrivatePath } from './storage';

export type Unsubscribe = () => void;

export interface ClockPort {
  now(): number;
  after(ms: number, run: () => void): Unsubscribe;
}

export interface OutgoingFiles {
  /** All in the cache: the share sheet can reach nothing else. */
  paths: PrivatePath[];
  mime: string;
}

export interface SharingPort {
  /** Opens one share sheet. Closing it is no error. */
  send(files: OutgoingFiles): Promise<void>;
  /** Hands files straight to an installed WhatsApp edition. */
  sendTo(packageName: string, files: OutgoingFiles): Promise<void>;
  /** Text shared into the app, each piece once, beginning with any that started it. */
  subscribeToText(listener: (text: string) => void): Unsubscribe;
}

export interface AppsPort {
  isInstalled(packageName: string): Promise<boolean>;
  /** Rejects with `not-found`. */
  open(packageName: string): Promise<void>;
}

export interface BackgroundPort {
  /** Replaces the schedule of the app's one task. The same interval again changes nothing. */
  schedule(everyMinutes: number): Promise<void>;
}

/** Turns the URI of a status or a gallery file into what the image and video views can load. */
export interface DisplayPort {
  /** For a video, a frame of it. */
  imageSource(uri: string): string;
  videoSource(uri: string): string;
}

export interface ShellPort {
  isForeground(): boolean;
  subscribeToForeground(listener: (foreground: boolean) => void): Unsubscribe;
  /** The newest listener is asked first, and returns true when it has handled Back. */
  subscribeToBack(listener: () => boolean): Unsubscribe;
  /** Uncaught errors and unhandled rejections, as a code alone. */
  subscribeToCrashes(listener: (code: CrashCode) => void): Unsubscribe;
  /** BCP 47 tags, most preferred first. */
  languages(): string[];
  /** Never rejects. */
  isScreenReaderEnabled(): Promise<boolean>;
  readClipboard(): Promise<string>;
  keepAwake(awake: boolean): void;
  vibrate(feel: 'select' | 'success' | 'failure'): void;
  setWindowColor(color: string): void;
  hideSplash(): void;
}
