export { NowScreen as default } from '../../features/tracking/NowScreen';
