import type { CoreServices } from '../../CoreServices';
import { WaypointStore } from '../waypoints/WaypointStore';
import { connectOffRouteAlert } from './connectOffRouteAlert';
import { GpxImportStore } from './import/GpxImportStore';
import { NavigationStore } from './NavigationStore';
import { RouteStore } from './RouteStore';

export interface NavigationServices {
  routes: RouteStore;
  waypoints: WaypointStore;
  gpxImport: GpxImportStore;
  navigation: NavigationStore;
}

export function createNavigationServices(core: CoreServices): NavigationServices {
  const routes = new RouteStore(core.storage.routes);
  const waypoints = new WaypointStore(core);
  const gpxImport = new GpxImportStore({ ...core, routes, waypoints });
  const navigation = new NavigationStore({ ...core, routes, waypoints });
  connectOffRouteAlert(core, navigation);
  return { routes, waypoints, gpxImport, navigation };
}
