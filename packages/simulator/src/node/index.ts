export { getExternalDataDirectory } from './getExternalDataDirectory';
export { listExternalRecordings } from './listExternalRecordings';
export { readRecording } from './readRecording';
