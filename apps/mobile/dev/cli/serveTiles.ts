import { loadInnsbruckTiles } from '../tiles/loadInnsbruckTiles';
import { TileServer } from '../tiles/TileServer';

const PORT = 8090;

const tiles = loadInnsbruckTiles();
void new TileServer((path) => tiles.get(path) ?? null).start(PORT).then((urls) => {
  console.log(`Serving the Innsbruck tiles. Start the preview with:

VECTOR_TILE_URL='${urls.vector}' \\
ELEVATION_TILE_URL='${urls.elevation}' \\
GLYPH_URL='${urls.glyphs}' \\
npm run dev`);
});
