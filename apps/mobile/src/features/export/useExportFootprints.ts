import { useServices } from '../../ServicesContext';
import type { Footprint } from '../../storage/Footprint';
import { useRunAction } from '../../ui/useRunAction';
import { EXPORT_FAILURE_MESSAGE, exportFootprints } from './exportFootprints';
import type { ExportSelection } from './selectExportPoints';

type ExportAction = (footprints: readonly Footprint[], selection?: ExportSelection) => void;

/** Returns `exportFootprints` as a user action that shows its failure. */
export function useExportFootprints(): ExportAction {
  const services = useServices();
  const runAction = useRunAction();
  return (footprints, selection) =>
    runAction(() => exportFootprints(services, footprints, selection), EXPORT_FAILURE_MESSAGE);
}
