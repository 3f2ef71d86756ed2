export { WaypointScreen as default } from '../../features/waypoints/WaypointScreen';
