export { WaypointsScreen as default } from '../../features/waypoints/WaypointsScreen';
