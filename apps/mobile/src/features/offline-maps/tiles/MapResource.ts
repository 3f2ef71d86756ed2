import type { TileId } from './TileRange';

export const TILE_KINDS = ['vector', 'elevation', 'contour'] as const;

export type TileKind = (typeof TILE_KINDS)[number];

export interface TileResource extends TileId {
  readonly kind: TileKind;
}

interface GlyphResource {
  readonly kind: 'glyphs';
  /** First and last code point, such as `0-255`. */
  readonly range: string;
}

/** One file of the offline map. Contours are generated on the phone; the rest is downloaded. */
export type MapResource = TileResource | GlyphResource;

export type RemoteResource = GlyphResource | (TileResource & { kind: 'vector' | 'elevation' });

export type ResourceUrlTemplates = Readonly<Record<MapResource['kind'], string>>;

export const TILE_ZOOMS: Readonly<Record<TileKind, { minzoom: number; maxzoom: number }>> = {
  vector: { minzoom: 0, maxzoom: 14 },
  elevation: { minzoom: 7, maxzoom: 12 },
  contour: { minzoom: 11, maxzoom: 13 },
};

export const FONT_STACK = 'Noto Sans Regular';

/** MapLibre renders no tile that needs a missing glyph range, so all 256 are stored. */
export const GLYPH_RESOURCES: readonly GlyphResource[] = Array.from(
  { length: 256 },
  (_, index) => ({
    kind: 'glyphs',
    range: `${index * 256}-${index * 256 + 255}`,
  }),
);

export function expandUrlTemplate(template: string, resource: MapResource): string {
  if (resource.kind === 'glyphs') {
    return template
      .replace('{fontstack}', encodeURIComponent(FONT_STACK))
      .replace('{range}', resource.range);
  }
  return template
    .replace('{z}', String(resource.z))
    .replace('{x}', String(resource.x))
    .replace('{y}', String(resource.y));
}
