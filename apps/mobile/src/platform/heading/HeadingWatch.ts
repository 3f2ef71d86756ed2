import {
  watchHeadingAsync,
  type LocationHeadingObject,
  type LocationSubscription,
} from 'expo-location';
import { Platform } from 'react-native';

import { convertOsHeading } from './convertOsHeading';
import { HeadingFilter } from './HeadingFilter';
import type { HeadingListener } from './HeadingSource';
import { watchMagnetometerHeading } from './watchMagnetometerHeading';

const FIRST_SAMPLE_TIMEOUT_MS = 1500;

/**
 * Watches the OS heading from construction until `stop`, with the magnetometer as the fallback.
 * Without location permission, iOS rejects the watch and Android never sends a sample.
 */
export class HeadingWatch {
  private readonly filter: HeadingFilter;
  private osSubscription: LocationSubscription | null = null;
  private stopMagnetometer: (() => void) | null = null;
  private firstSampleTimeout: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly listener: HeadingListener) {
    this.filter = new HeadingFilter(listener);
    this.firstSampleTimeout = setTimeout(() => this.startFallback(), FIRST_SAMPLE_TIMEOUT_MS);
    this.subscribeToOsHeading().catch(() => this.startFallback());
  }

  stop(): void {
    this.isStopped = true;
    this.osSubscription?.remove();
    this.stopFallback();
    this.filter.stop();
  }

  private async subscribeToOsHeading(): Promise<void> {
    this.osSubscription = await watchHeadingAsync(
      (osHeading) => this.handleOsHeading(osHeading),
      () => this.startFallback(),
    );
    if (this.isStopped) this.osSubscription.remove();
  }

  private handleOsHeading(osHeading: LocationHeadingObject): void {
    if (this.isStopped) return;
    this.stopFallback();
    const heading = convertOsHeading(osHeading);
    // iOS filters its heading with the gyroscope.
    if (Platform.OS === 'ios') this.listener(heading);
    else this.filter.addSample(heading);
  }

  private startFallback(): void {
    if (this.isStopped || this.stopMagnetometer) return;
    clearTimeout(this.firstSampleTimeout);
    this.firstSampleTimeout = setTimeout(() => this.listener(null), FIRST_SAMPLE_TIMEOUT_MS);
    this.stopMagnetometer = watchMagnetometerHeading((heading) => {
      clearTimeout(this.firstSampleTimeout);
      this.filter.addSample(heading);
    });
  }

  private stopFallback(): void {
    clearTimeout(this.firstSampleTimeout);
    this.stopMagnetometer?.();
    this.stopMagnetometer = null;
  }
}
