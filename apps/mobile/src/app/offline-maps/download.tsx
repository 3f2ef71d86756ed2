export { DownloadMapScreen as default } from '../../features/offline-maps/screens/DownloadMapScreen';
