import type { MapRenderers } from '../MapRenderers';

/**
 * Metro replaces this file with StandardMap.ios.ts on iOS. react-native-maps is not linked on
 * Android, where it needs a Google key, and importing it there would throw.
 */
export const StandardMap: MapRenderers['StandardMap'] = null;
