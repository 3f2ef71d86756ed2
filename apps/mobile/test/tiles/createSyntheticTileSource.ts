import { PbfWriter } from 'pbf';

import type { WebpCodec } from '../../dev/tiles/WebpCodec';
import type { TileSource } from '../../dev/tiles/TileServer';
import { createTerrainImage } from './createTerrainImage';

const VECTOR_LAYER_FIELD = 3;
const FONT_STACK_FIELD = 1;

function encodeNamedMessage(field: number, name: string) {
  const writer = new PbfWriter();
  writer.writeMessage(field, () => writer.writeStringField(1, name), null);
  return writer.finish();
}

/** Tiny tiles for the whole world. Each vector layer and font stack is named after its path. */
export function createSyntheticTileSource(codec: WebpCodec): TileSource {
  return (path) => {
    if (path.startsWith('/vector/')) return encodeNamedMessage(VECTOR_LAYER_FIELD, path);
    if (path.startsWith('/glyphs/')) return encodeNamedMessage(FONT_STACK_FIELD, path);
    const [z, x, y] = path.match(/\d+/g)!.map(Number);
    return codec.encodeImage(
      createTerrainImage({ z, x, y }, (worldX) => 1000 + (worldX % 16) * 30),
    );
  };
}
