export type GpxReadErrorCode =
  | 'empty'
  | 'tooLarge'
  | 'tooDeep'
  | 'notGpx'
  | 'unsupportedEncoding'
  | 'truncated'
  | 'malformed'
  | 'invalidCoordinate';

export class GpxReadError extends Error {
  override readonly name = 'GpxReadError';

  constructor(
    readonly code: GpxReadErrorCode,
    message: string,
  ) {
    super(message);
  }
}
