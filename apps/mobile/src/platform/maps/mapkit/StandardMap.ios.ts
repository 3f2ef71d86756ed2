export { MapKitMap as StandardMap } from './MapKitMap';
