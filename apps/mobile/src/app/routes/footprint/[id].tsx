export { FootprintRouteScreen as default } from '../../../features/routes/screens/FootprintRouteScreen';
