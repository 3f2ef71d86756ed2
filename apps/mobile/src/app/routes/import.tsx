export { OpenedFileScreen as default } from '../../features/routes/screens/OpenedFileScreen';
