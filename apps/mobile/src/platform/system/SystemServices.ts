import type { TileUrls } from '../maps/TileServices';

/** Values from app.config.ts. A null URL disables the feature that needs it. */
export interface BuildConfiguration {
  appVersion: string;
  relayUrl: string | null;
  tileUrls: TileUrls | null;
}

export interface Clock {
  /** Unix time in ms. */
  getNowMs(): number;
  /** An IANA name such as `Europe/Zurich`, or the current offset, such as `UTC+5:45`. */
  getTimeZone(): string;
}

/** Every property is MobX-observable. */
export interface DeviceState {
  readonly isForeground: boolean;
  readonly isOnline: boolean;
  /** BCP 47 tag, such as `de-DE`. */
  readonly locale: string;
}

export interface RandomSource {
  createUuid(): string;
  /** Cryptographically secure on a phone. */
  getRandomBytes(byteCount: number): Uint8Array;
}

export interface FileType {
  mimeType: string;
  /** Apple's uniform type identifier. */
  uti: string;
}

export interface Sharing {
  shareFile(uri: string, fileType: FileType): Promise<void>;
  shareText(text: string): Promise<void>;
  copyText(text: string): Promise<void>;
}

export interface PickedFile {
  /** A copy in the cache directory, which the caller deletes after use. */
  uri: string;
  name: string;
}

export interface FilePicker {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}

export interface SystemServices {
  buildConfiguration: BuildConfiguration;
  clock: Clock;
  deviceState: DeviceState;
  random: RandomSource;
  sharing: Sharing;
  filePicker: FilePicker;
}
