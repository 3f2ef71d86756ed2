export { formatGpx, generateGpxChunks } from './generateGpxChunks';
export type * from './GpxDocument';
