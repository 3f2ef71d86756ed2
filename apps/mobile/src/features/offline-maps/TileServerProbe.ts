import { makeObservable, observableRef, runInAction } from 'mobx';

import type { TileClient } from './download/TileClient';

/** It shows the whole world, so the request reveals no position. */
const PROBE_TILE = { kind: 'vector', z: 0, x: 0, y: 0 } as const;
const PROBE_TIMEOUT_MS = 4_000;

/** Tests whether tiles load, because a phone with one bar of signal reports that it is online. */
export class TileServerProbe {
  /** The result of the latest check. */
  isReachable = true;

  constructor(private readonly client: TileClient | null) {
    makeObservable(this, { isReachable: observableRef });
  }

  async checkReachability(timeoutMs: number = PROBE_TIMEOUT_MS): Promise<void> {
    if (!this.client) return;
    const isReachable = await this.client
      .fetchResource(PROBE_TILE, AbortSignal.timeout(timeoutMs))
      .then(
        () => true,
        () => false,
      );
    runInAction(() => (this.isReachable = isReachable));
  }
}
