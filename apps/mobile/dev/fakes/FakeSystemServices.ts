import { DEFAULT_START } from '@hiking/simulator';
import { makeAutoObservable } from 'mobx';

import type {
  Clock,
  DeviceState,
  FilePicker,
  FileType,
  PickedFile,
  RandomSource,
  Sharing,
} from '../../src/platform/system/SystemServices';

export class FakeClock implements Clock {
  nowMs = DEFAULT_START.t;
  timeZone = 'Europe/Vienna';

  getNowMs(): number {
    return this.nowMs;
  }

  getTimeZone(): string {
    return this.timeZone;
  }
}

export class FakeDeviceState implements DeviceState {
  isForeground = true;
  isOnline = true;
  locale = 'en-US';

  constructor() {
    makeAutoObservable(this);
  }

  updateState(changes: Partial<DeviceState>): void {
    Object.assign(this, changes);
  }
}

/** Uses Math.random, which every JavaScript engine has. Not secure. */
export class FakeRandomSource implements RandomSource {
  createUuid(): string {
    return 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
      Math.floor(Math.random() * 16).toString(16),
    );
  }

  getRandomBytes(byteCount: number): Uint8Array {
    return Uint8Array.from({ length: byteCount }, () => Math.floor(Math.random() * 256));
  }
}

export class FakeSharing implements Sharing {
  readonly sharedFiles: { uri: string; fileType: FileType }[] = [];
  readonly sharedTexts: string[] = [];
  clipboardText: string | null = null;

  async shareFile(uri: string, fileType: FileType): Promise<void> {
    this.sharedFiles.push({ uri, fileType });
  }

  async shareText(text: string): Promise<void> {
    this.sharedTexts.push(text);
  }

  async copyText(text: string): Promise<void> {
    this.clipboardText = text;
  }
}

export class FakeFilePicker implements FilePicker {
  nextFile: PickedFile | null = null;

  async pickFile(): Promise<PickedFile | null> {
    return this.nextFile;
  }
}
