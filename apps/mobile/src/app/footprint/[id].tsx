export { FootprintScreen as default } from '../../features/history/detail/FootprintScreen';
