export { OfflineMapsScreen as default } from '../../features/offline-maps/screens/OfflineMapsScreen';
