export { PositionScreen as default } from '../features/safety/position/PositionScreen';
