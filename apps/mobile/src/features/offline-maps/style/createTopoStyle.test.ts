import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';

import { MemoryFileSystem } from '../../../../dev/fakes/MemoryFileSystem';
import { THEMES } from '../../../ui/theme';
import { FONT_STACK } from '../tiles/MapResource';
import { TileDirectory } from '../tiles/TileDirectory';
import { createTopoStyle } from './createTopoStyle';

const { urlTemplates } = new TileDirectory(new MemoryFileSystem());

describe.each(['metric', 'imperial'] as const)('in %s units', (units) => {
  it.each(Object.values(THEMES))("passes MapLibre's validator in the $name theme", (theme) => {
    expect(validateStyleMin(createTopoStyle(theme, units, urlTemplates))).toEqual([]);
  });
});

it('has no green or blue component in the Night theme', () => {
  const colors = JSON.stringify(createTopoStyle(THEMES.night, 'metric', urlTemplates)).match(
    /#\w{6}/g,
  )!;

  expect(colors.filter((color) => !color.endsWith('0000'))).toEqual([]);
});

it('uses only the font that a download stores', () => {
  const { layers } = createTopoStyle(THEMES.dark, 'metric', urlTemplates);

  const fonts = layers.flatMap((layer) =>
    layer.type === 'symbol' ? layer.layout?.['text-font'] : [],
  );
  expect(new Set(fonts)).toEqual(new Set([FONT_STACK]));
});
