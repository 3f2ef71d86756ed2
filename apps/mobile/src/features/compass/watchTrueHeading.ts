import type { Fix } from '@hiking/tracker';
import { model as createMagneticModel } from 'geomagnetism';
import { action, computed, observable, reaction } from 'mobx';

import type { CoreServices } from '../../CoreServices';
import { normalizeAngleDeg } from '../../platform/heading/angles';
import type { Heading, HeadingListener } from '../../platform/heading/HeadingSource';

/** After a longer time, the phone may have traveled to where the declination differs. */
const MAX_FIX_AGE_MS = 6 * 3_600_000;

/** Positive when magnetic north lies east of true north. */
function computeDeclinationDeg(fix: Fix | null, nowMs: number): number | null {
  if (!fix || nowMs - fix.t > MAX_FIX_AGE_MS) return null;
  const model = createMagneticModel(new Date(nowMs), { allowOutOfBoundsModel: true });
  return model.point([fix.lat, fix.lon]).decl;
}

function applyDeclination(heading: Heading, declinationDeg: number | null): Heading {
  if (declinationDeg === null) return heading;
  const headingDeg = normalizeAngleDeg(heading.headingDeg + declinationDeg);
  return { ...heading, headingDeg, reference: 'true' };
}

/**
 * Bearings and maps refer to true north, so a magnetic heading is converted whenever the position
 * is known. Returns the function that stops the watch.
 */
export function watchTrueHeading(
  { platform, time, tracking }: Pick<CoreServices, 'platform' | 'time' | 'tracking'>,
  listener: HeadingListener,
): () => void {
  const sensorHeading = observable.box<Heading | null>(undefined, { deep: false });
  const declinationDeg = computed(() =>
    computeDeclinationDeg(tracking.lastFix, time.minuteStartMs),
  );
  const stopReaction = reaction(
    () => {
      const heading = sensorHeading.get();
      return heading?.reference === 'magnetic'
        ? applyDeclination(heading, declinationDeg.get())
        : heading;
    },
    (heading) => listener(heading ?? null),
  );
  const removeListener = platform.headingSource.addListener(
    action((heading) => sensorHeading.set(heading)),
  );

  return () => {
    removeListener();
    stopReaction();
  };
}
