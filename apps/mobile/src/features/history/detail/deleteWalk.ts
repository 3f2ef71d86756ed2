import type { CoreServices } from '../../../CoreServices';
import type { Footprint } from '../../../storage/Footprint';
import { removeWalk } from './removeWalk';

/** Deletes the walk that begins at `firstPointIndex`, and the footprint if no walk remains. */
export function deleteWalk(
  { storage, tracking }: Pick<CoreServices, 'storage' | 'tracking'>,
  { id, date }: Footprint,
  firstPointIndex: number,
): void {
  const repository = storage.footprints;
  tracking.modifyFootprints([date], () => {
    // While logging, the tracker's summary includes movement that is not stored yet.
    const liveFootprint = tracking.snapshot.footprint;
    const footprint = liveFootprint?.date === date ? liveFootprint : repository.findById(id);
    if (!footprint) return;

    const track = removeWalk({ footprint, points: repository.listPoints(id) }, firstPointIndex);
    if (!track) return repository.deleteFootprint(id);
    repository.saveSummary(track.footprint);
    repository.deletePoints(id, firstPointIndex);
    for (const point of track.points.slice(firstPointIndex)) repository.insertPoint(id, point);
  });
}
