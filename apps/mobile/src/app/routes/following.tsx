export { FollowingScreen as default } from '../../features/routes/screens/FollowingScreen';
