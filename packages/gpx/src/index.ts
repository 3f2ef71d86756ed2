export { countGpxPoints } from './countGpxPoints';
export { formatGpx, generateGpxChunks } from './generateGpxChunks';
export type * from './GpxContent';
export type * from './GpxDocument';
export { GpxReadError, type GpxReadErrorCode } from './GpxReadError';
export {
  type ByteSource,
  createByteSource,
  MAX_GPX_FILE_SIZE_MB,
  readGpx,
  readGpxInSteps,
} from './readGpx';
