export { RegionScreen as default } from '../../features/offline-maps/screens/RegionScreen';
