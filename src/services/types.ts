import type { ComponentType } from 'react';

import type { FILE_TYPES } from '../config/formats';

export type ParseResult<T> = { ok: true; value: T } | { ok: false; message: string };

export interface StorageEntry {
  key: string;
  value: string;
}

/** A `null` value deletes the key. */
export interface StorageChange {
  key: string;
  value: string | null;
}

/** A key-value store. Callers await each call before they start the next. */
export interface Storage {
  /** A store that does not exist yet is created at the current version. */
  readFormatVersion(): Promise<number>;
  readEntries(): Promise<StorageEntry[]>;
  /** Applies all of `changes` or none. */
  write(changes: StorageChange[]): Promise<void>;
  clear(): Promise<void>;
}

/** Files in the app's cache, addressed by URI. */
export interface Files {
  getExportUri(fileName: string): string;
  /** Overwrites an existing file. */
  writeText(uri: string, text: string): Promise<void>;
  /** Overwrites an existing file at `targetUri`. */
  move(sourceUri: string, targetUri: string): Promise<void>;
  getSize(uri: string): Promise<number>;
  readBytes(uri: string): Promise<Uint8Array>;
  readBase64(uri: string): Promise<string>;
  /** Does nothing if the file does not exist. */
  delete(uri: string): Promise<void>;
  /** Deletes every export, print output and picked copy. */
  clearCache(): Promise<void>;
}

export interface DocumentPicker {
  /** Resolves to the URI of a cached copy, or to `null` if the user cancels. */
  pickFile(): Promise<string | null>;
}

export type FileType = keyof typeof FILE_TYPES;

export interface ExportedFile {
  uri: string;
  name: string;
  type: FileType;
}

/** Both methods resolve when the share sheet closes, whether or not anything was shared. */
export interface Sharing {
  shareFile(file: ExportedFile): Promise<void>;
  shareText(text: string): Promise<void>;
}

export interface Printer {
  /** Resolves to the URI of a temporary A4 PDF. */
  printToFile(html: string): Promise<string>;
}

export type HapticEvent = 'dragStart' | 'drop' | 'success' | 'refusal';

export interface Haptics {
  play(event: HapticEvent): void;
}

export interface HtmlViewProps {
  html: string;
  label: string;
  /** Receives each string that the page passes to `window.ReactNativeWebView.postMessage`. */
  onMessage: (message: string) => void;
  onError: () => void;
}

/** Everything that the app needs from its platform. The entry point passes it to `<App>`. */
export interface Services {
  storage: Storage;
  files: Files;
  documentPicker: DocumentPicker;
  sharing: Sharing;
  printer: Printer;
  haptics: Haptics;
  HtmlView: ComponentType<HtmlViewProps>;
  getCurrentTime(): Date;
  createId(): string;
}
