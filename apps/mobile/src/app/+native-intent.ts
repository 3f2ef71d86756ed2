export { redirectSystemPath } from '../features/routes/import/openedFile';
