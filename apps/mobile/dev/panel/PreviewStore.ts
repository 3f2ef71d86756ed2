import { parseRecording, type RecordingEvent } from '@hiking/simulator';
import { action, makeObservable, observable, observableRef } from 'mobx';

import { readFile } from '../../src/platform/files/readFile';
import type { PlatformServices } from '../../src/platform/PlatformServices';
import type { ScenarioName } from '../simulation/previewScenarios';
import type { SimulatedPhone } from '../simulation/SimulatedPhone';
import { startRecording } from '../simulation/startRecording';
import { startScenario } from '../simulation/startScenario';
import type { LaunchOptions } from './parseLaunchOptions';

const MAX_PLAYBACK_STEPS_PER_S = 2;

export type SourceName = ScenarioName | 'recording';

interface Recording {
  fileName: string;
  events: readonly RecordingEvent[];
}

/** The state of the control panel. Each change of the source starts a new phone. */
export class PreviewStore {
  sourceName: SourceName;
  /** Simulated seconds per real second. */
  speed = 0;
  recording: Recording | null = null;
  recordingError: string | null = null;
  launchCount = 1;

  private playbackTimer?: ReturnType<typeof setInterval>;

  constructor(
    private readonly createPlatform: () => PlatformServices,
    public phone: SimulatedPhone,
    options: Pick<LaunchOptions, 'scenario' | 'speed'>,
  ) {
    this.sourceName = options.scenario;
    makeObservable<this, 'replacePhone' | 'setRecording'>(this, {
      phone: observableRef,
      sourceName: observable,
      speed: observable,
      recording: observableRef,
      recordingError: observable,
      launchCount: observable,
      setSpeed: action,
      replacePhone: action,
      setRecording: action,
    });
    this.setSpeed(options.speed);
  }

  setSpeed(speed: number): void {
    this.speed = speed;
    clearInterval(this.playbackTimer);
    if (speed === 0) return;
    const stepS = Math.ceil(speed / MAX_PLAYBACK_STEPS_PER_S);
    this.playbackTimer = setInterval(() => this.phone.advanceTime(stepS), (1000 * stepS) / speed);
  }

  async selectSource(sourceName: SourceName): Promise<void> {
    const platform = this.createPlatform();
    const phone =
      sourceName === 'recording'
        ? await startRecording(platform, this.recording?.events ?? [])
        : await startScenario(platform, sourceName);
    this.replacePhone(phone, sourceName);
  }

  /** Asks for a file and delivers all its events. Selecting the source again plays them in time. */
  async loadRecording(): Promise<void> {
    const { filePicker, fileSystem } = this.phone.services.platform;
    const file = await filePicker.pickFile();
    if (!file) return;
    try {
      const events = parseRecording(readFile(fileSystem, file.uri), file.name);
      this.setRecording({ fileName: file.name, events }, null);
    } catch (error) {
      this.setRecording(this.recording, String(error));
      return;
    } finally {
      fileSystem.deleteEntry(file.uri);
    }
    await this.selectSource('recording');
    this.phone.advanceTime(Infinity);
  }

  private setRecording(recording: Recording | null, error: string | null): void {
    this.recording = recording;
    this.recordingError = error;
  }

  private replacePhone(phone: SimulatedPhone, sourceName: SourceName): void {
    const { theme, units } = this.phone.services.settings.values;
    phone.services.settings.updateSettings({ theme, units });
    this.phone.services.team.leaveRoom();
    this.phone = phone;
    this.sourceName = sourceName;
    this.launchCount += 1;
  }
}
