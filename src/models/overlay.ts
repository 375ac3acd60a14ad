import type Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Choice<T> {
  value: T;
  label: string;
  detail?: string;
  icon?: IconName;
  destructive?: boolean;
}

export interface ConfirmRequest {
  title: string;
  message?: string;
  action: string;
  destructive?: boolean;
}

export interface ChooseRequest<T> {
  title: string;
  message?: string;
  choices: readonly Choice<T>[];
  /** With it the choices are radio buttons; without it, a menu of actions. */
  selected?: T;
}

export interface PromptRequest {
  title: string;
  message?: string;
  label: string;
  initial: string;
  /** Shown after the text, such as an extension. */
  suffix?: string;
  inputMode?: 'url';
  action: string;
  /** What is wrong with the text, or null. Runs as it is typed. */
  validate(text: string): string | null;
  /** Runs with the dialog still open. A message keeps it open, so that the text is not lost. */
  submit?(text: string): Promise<string | null>;
}

export interface SheetRequest {
  title: string;
  /** Drawn outside the calling screen, so it must watch the stores itself. */
  content(close: () => void): ReactNode;
}

export type OverlayRequest =
  | ({ type: 'confirm' } & ConfirmRequest)
  | ({ type: 'choose' } & ChooseRequest<unknown>)
  | ({ type: 'prompt' } & PromptRequest)
  | ({ type: 'sheet' } & SheetRequest);

export interface ToastMessage {
  text: string;
  tone?: 'good' | 'bad' | 'plain';
  /** From 0 to 1. A toast with progress stays until it is replaced or hidden. */
  progress?: number;
}
