import { observer } from 'mobx-react-lite';
import { useMemo, type ReactElement } from 'react';

import type { TrackMapProps } from '../../platform/maps/TrackMapProps';
import { useServices } from '../../ServicesContext';
import { useTheme } from '../../ui/ThemeContext';
import { createTopoStyle } from './style/createTopoStyle';

/** Below this zoom the view is wider than a typical region, so the servers show more of it. */
const MIN_ZOOM_TO_PREFER_FILES = 11;

/** The Topo layer: the hiking style on the downloaded files or on the tile servers. */
export const TopoMap = observer(function TopoMap(props: TrackMapProps): ReactElement | null {
  const { offlineMaps, platform, settings } = useServices();
  const theme = useTheme();
  const { units } = settings.values;
  const { center, zoom } = props.camera;
  const { StyledMap } = platform.mapRenderers;

  // A phone with one bar of signal reports that it is online, so the files are used even then.
  const usesFiles =
    offlineMaps.isPositionDownloaded(center) &&
    (zoom >= MIN_ZOOM_TO_PREFER_FILES || !platform.deviceState.isOnline);
  const serverUrls = usesFiles ? null : platform.buildConfiguration.tileUrls;
  const fileUrls = offlineMaps.directory.urlTemplates;
  // No server has contours, so that template always names the files.
  const mapStyle = useMemo(
    () => createTopoStyle(theme, units, { ...fileUrls, ...serverUrls }),
    [theme, units, fileUrls, serverUrls],
  );

  // MapLibre remembers missing files as empty tiles, so a new region needs a new renderer.
  const regionCount = offlineMaps.readyRegionBounds.length;
  return StyledMap && <StyledMap key={regionCount} {...props} mapStyle={mapStyle} />;
});
