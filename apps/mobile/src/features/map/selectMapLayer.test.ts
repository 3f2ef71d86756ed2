import { selectMapLayer } from './selectMapLayer';

const ONLINE = {
  onlineLayer: 'standard',
  isGridPreferred: false,
  canLoadTiles: true,
  zoom: 14,
  fileCoverage: null,
  mayBeCached: false,
};
const OFFLINE = { canLoadTiles: false };
const TOPO = { onlineLayer: 'topo' };
const CACHED = { mayBeCached: true };
const IN_REGION = { fileCoverage: { isComplete: true, maxZoom: 14 } };
const NEAR_REGION = { fileCoverage: { isComplete: false, maxZoom: 12 } };

it.each([
  ['online', [], 'standard', false, false],
  ['online with Standard in a region', [IN_REGION], 'standard', false, false],
  ['online with Topo in a region', [TOPO, IN_REGION], 'topo', true, false],
  ['online with Topo zoomed out', [TOPO, IN_REGION, { zoom: 9 }], 'topo', false, false],
  ['online with Topo near a region', [TOPO, NEAR_REGION], 'topo', false, false],
  ['online with no tile server', [{ onlineLayer: 'grid' }], 'grid', false, true],
  ['offline in a region', [OFFLINE, IN_REGION, CACHED], 'topo', true, false],
  ['offline near a region', [OFFLINE, NEAR_REGION], 'topo', true, true],
  ['offline with loaded tiles', [OFFLINE, NEAR_REGION, CACHED], 'standard', false, true],
  ['offline with no tiles', [OFFLINE], 'grid', false, true],
  ['Grid is chosen', [OFFLINE, IN_REGION, { isGridPreferred: true }], 'grid', false, false],
])('selects the layer when %s', (_, overrides, layer, usesFiles, isOffline) => {
  const conditions = Object.assign({}, ONLINE, ...overrides);

  expect(selectMapLayer(conditions)).toEqual({ layer, usesFiles, isOffline });
});
