import { selectMapLayer } from './selectMapLayer';

const ONLINE = {
  onlineLayer: 'standard',
  isGridPreferred: false,
  isOnline: true,
  isDownloaded: false,
  mayBeCached: false,
};
const OFFLINE = { ...ONLINE, isOnline: false };

it.each([
  ['online', ONLINE, 'standard', false],
  ['online inside a downloaded region', { ...ONLINE, isDownloaded: true }, 'standard', false],
  [
    'offline inside a downloaded region',
    { ...OFFLINE, isDownloaded: true, mayBeCached: true },
    'topo',
    false,
  ],
  ['offline with loaded tiles', { ...OFFLINE, mayBeCached: true }, 'standard', true],
  ['offline with no tiles', OFFLINE, 'grid', true],
  ['online with no tile server', { ...ONLINE, onlineLayer: 'grid' }, 'grid', true],
  [
    'the user prefers the grid',
    { ...OFFLINE, isDownloaded: true, isGridPreferred: true },
    'grid',
    false,
  ],
])('selects the layer when %s', (_, conditions, layer, isOffline) => {
  expect(selectMapLayer(conditions)).toEqual({ layer, isOffline });
});
