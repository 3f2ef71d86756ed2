import { GpxReadError, type GpxReadErrorCode, MAX_GPX_FILE_SIZE_MB } from '@hiking/gpx';

import { describeError } from '../../../ui/describeError';

const READ_ERROR_MESSAGES: Record<GpxReadErrorCode, string> = {
  empty: 'This file is empty. Save it to your phone again, then import it from here.',
  tooLarge: `This file is larger than the limit of ${MAX_GPX_FILE_SIZE_MB} MB.`,
  tooDeep: 'The content of this file is nested too deeply for a GPX file.',
  notGpx: 'This is not a GPX file. Export the route as GPX, and unzip it if it is zipped.',
  unsupportedEncoding: 'This file uses an unsupported text encoding. Export it as UTF-8.',
  truncated: 'This file is cut off before its end. Download or export it again.',
  malformed: 'This file is damaged: it is not valid XML. Download or export it again.',
  invalidCoordinate: 'A point in this file has a missing or invalid latitude or longitude.',
};

export function describeImportError(error: unknown): string {
  return error instanceof GpxReadError
    ? READ_ERROR_MESSAGES[error.code]
    : describeError(error, 'The file could not be read or saved.');
}
