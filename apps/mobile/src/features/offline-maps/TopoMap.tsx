import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';

import type { TrackMapProps } from '../../platform/maps/TrackMapProps';
import { useServices } from '../../ServicesContext';
import { useTheme } from '../../ui/ThemeContext';
import { createTopoStyle } from './style/createTopoStyle';
import type { FileCoverage } from './tiles/findFileCoverage';

interface TopoMapProps extends TrackMapProps {
  /** Null reads the tiles from the servers. */
  fileCoverage: FileCoverage | null;
}

/** The Topo layer: the hiking style on the downloaded files or on the tile servers. */
export const TopoMap = observer(function TopoMap({
  fileCoverage,
  ...props
}: TopoMapProps): ReactElement | null {
  const { offlineMaps, platform, settings } = useServices();
  const theme = useTheme();
  const { units } = settings.values;
  const { StyledMap } = platform.mapRenderers;

  const serverUrls = fileCoverage ? null : platform.buildConfiguration.tileUrls;
  const fileUrls = offlineMaps.directory.urlTemplates;
  const maxZoom = fileCoverage?.maxZoom;
  // No server has contours, so that template always names the files.
  const mapStyle = useMemo(
    () => createTopoStyle(theme, units, { ...fileUrls, ...serverUrls }, maxZoom),
    [theme, units, fileUrls, serverUrls, maxZoom],
  );

  // MapLibre remembers missing files as empty tiles, so a new region needs a new renderer.
  const regionCount = offlineMaps.readyRegionBounds.length;
  return StyledMap && <StyledMap key={regionCount} {...props} mapStyle={mapStyle} />;
});
