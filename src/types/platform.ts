import type { Auth } from 'firebase/auth';
import type {
  DocumentReference,
  DocumentSnapshot,
  Firestore,
  Query,
  QuerySnapshot,
  SnapshotListenOptions,
} from 'firebase/firestore';
import type { Functions } from 'firebase/functions';
import type { ComponentType } from 'react';
import type { Downloads, FileStore, LocalFile, PickedFile } from './files';
import type { Notifier } from './notifier';
import type { InkPadProps, PdfPageProps } from './pageViews';
import type { SignOnBrowserProps, SignOnSettings } from './signOn';

export interface FirebaseHandles {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  /** The address of the `clock` function. */
  clockUrl: string;
  /** The SDK's `onSnapshot`. */
  listen(
    target: DocumentReference | Query,
    options: SnapshotListenOptions,
    onNext: (snapshot: DocumentSnapshot | QuerySnapshot) => void,
    onError: (error: Error) => void,
  ): () => void;
}

/** Synchronous, so that saved data is on screen in the first frame. `set` throws when the device is full. */
export interface CacheStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
}

/** The part of AsyncStorage that holds unsent work. */
export interface QueueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<string[]>;
}

export interface CrashReporter {
  capture(error: unknown, source: 'render' | 'sync' | 'unexpected'): void;
}

/** The tappable inside of a date or time field. Values are `2027-06-01`, `09:30`, or empty. */
export interface DateInputProps {
  mode: 'date' | 'time';
  label: string;
  value: string;
  onChange(value: string): void;
}

export type Shareable = { name: string; mimeType: string } & (
  { text: string } | { base64: string } | { file: LocalFile }
);

/** All that differs between phones and the browser. An entry point builds it. */
export interface Platform {
  firebase: FirebaseHandles;
  fileStore: FileStore;
  downloads: Downloads;
  cacheStorage: CacheStorage;
  queueStorage: QueueStorage;
  notifier: Notifier | null;
  crashReporter: CrashReporter;
  signOn: SignOnSettings | null;
  /** Reports the present state and then every change. */
  watchConnection(listener: (online: boolean) => void): void;
  /** Empty when cancelled. */
  pickFiles(): Promise<PickedFile[]>;
  /** A JPEG or PNG of at most 512 pixels a side; null when cancelled. */
  pickPhoto(): Promise<PickedFile | null>;
  /** Opens the share sheet, which also prints. Cancelling is not an error. */
  share(item: Shareable): Promise<void>;
  DateInput: ComponentType<DateInputProps>;
  PdfPage: ComponentType<PdfPageProps>;
  InkPad: ComponentType<InkPadProps>;
  SignOnBrowser: ComponentType<SignOnBrowserProps>;
}
