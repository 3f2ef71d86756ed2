export { RouteScreen as default } from '../../features/routes/screens/RouteScreen';
