import type { SystemServices } from '../system/SystemServices';
import type { TeamRelay } from './TeamRelay';
import { WebSocketTeamRelay } from './WebSocketTeamRelay';

/** Returns null when the build has no relay URL. */
export function createDeviceTeamRelay(system: SystemServices): TeamRelay | null {
  const { buildConfiguration, clock, deviceState } = system;
  const { relayUrl } = buildConfiguration;
  if (relayUrl === null) return null;
  return new WebSocketTeamRelay({ openSocket: () => new WebSocket(relayUrl), clock, deviceState });
}
