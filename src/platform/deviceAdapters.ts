import type {Unsubscribe} from './clientAdapters';

export interface PickedFile {
  name: string;
  /** Null if the file provider does not report it. */
  sizeBytes: number | null;
  readBase64(): Promise<string>;
}

export interface OutgoingFile {
  name: string;
  mimeType: string;
  bytes: Uint8Array;
}

/** What scenes need from the device. Read it with `useDevice()`. */
export interface DeviceAdapters {
  /** Picks a CSV or XLSX file. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet on a phone and downloads in a browser. Cancelling is not an error. */
  shareFile(file: OutgoingFile): Promise<void>;
  copyText(text: string): Promise<void>;
  /** BCP 47 tags, the most preferred first. */
  getLanguageTags(): string[];
  /** Declares the language of the app's text, so that a browser's screen reader pronounces it. */
  setContentLanguage(languageTag: string): void;
  /** The browser's text size as a multiple of the default. A phone scales text itself. */
  textScale?: number;
  /** An IANA time zone name. */
  getTimeZone(): string;
  /** Keeps the screen on until the returned function is called. Calls may overlap. */
  keepScreenAwake(): Unsubscribe;
  /** Makes a browser prompt before it reloads or closes the page, until the returned function is called. */
  guardAgainstUnload(): Unsubscribe;
  /** Calls `listener` with the `key` of each key press outside inputs and dialogs. Only a browser reports them. */
  subscribeToKeyPresses?(listener: (key: string) => void): Unsubscribe;
  /** Reloads a browser's page, if the server responds. */
  reloadApp?(): Promise<void>;
  /** Has a screen reader speak `message`. */
  announceMessage(message: string): void;
  /** Returns the sign-in link that opened the app, once, and clears its fragment from the address bar. */
  takeInitialSignInLink(): Promise<string | null>;
  /** Calls `listener` with each sign-in link that is opened while the app runs. */
  subscribeToSignInLinks(listener: (url: string) => void): Unsubscribe;
  /** True on a phone, where the user may enter the server's address. A browser uses its page's origin. */
  canChangeServer: boolean;
  /** True in a browser, where each tab can hold its own sign-in. */
  hasTabs: boolean;
  /** Opens a `chalkmark://` link in the phone app. Null except in a phone's or tablet's browser. */
  openAppLink: ((url: string) => void) | null;
}
