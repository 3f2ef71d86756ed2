import type { HeadingSource } from './HeadingSource';
import { HeadingWatch } from './HeadingWatch';
import { shareHeadingWatch } from './shareHeadingWatch';

export function createDeviceHeadingSource(): HeadingSource {
  return shareHeadingWatch((listener) => new HeadingWatch(listener));
}
