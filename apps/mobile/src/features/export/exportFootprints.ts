import type { CoreServices } from '../../CoreServices';
import type { Footprint } from '../../storage/Footprint';
import { listExportPoints, type ExportPoint } from '../../storage/listExportPoints';
import { UserFacingError } from '../../ui/UserFacingError';
import { createGpxDocument } from './createGpxDocument';
import { createGpxFileName } from './createGpxFileName';
import { selectExportPoints, type ExportSelection } from './selectExportPoints';
import { shareGpxFile } from './shareGpxFile';

export const EXPORT_FAILURE_MESSAGE = 'Could not export.';

/** Shares `footprints` as one GPX file. Without `selection`, it holds every point. */
export async function exportFootprints(
  { platform, storage }: Pick<CoreServices, 'platform' | 'storage'>,
  footprints: readonly Footprint[],
  selection: ExportSelection = {},
): Promise<void> {
  const isPartial = selection.range !== undefined || selection.hidesEnds;

  function listPoints(footprint: Footprint): ExportPoint[] {
    return isPartial
      ? selectExportPoints(footprint, storage.footprints.listPoints(footprint.id), selection)
      : listExportPoints(storage.database, footprint.id);
  }

  if (footprints.every((footprint) => footprint.pointCount === 0)) {
    throw new UserFacingError('An empty footprint cannot be exported.');
  }
  if (isPartial && footprints.every((footprint) => listPoints(footprint).length === 0)) {
    throw new UserFacingError('Nothing is left to export without the start and end.');
  }
  const document = createGpxDocument(footprints, listPoints);
  await shareGpxFile(platform, createGpxFileName(footprints), document);
}
