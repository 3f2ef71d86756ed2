/** URL templates in MapLibre's syntax. */
export interface TileUrls {
  /** OpenMapTiles vector tiles: `{z}`, `{x}` and `{y}`. */
  readonly vector: string;
  /** Terrarium WebP tiles: `{z}`, `{x}` and `{y}`. */
  readonly elevation: string;
  /** Glyph ranges: `{fontstack}` and `{range}`. */
  readonly glyphs: string;
}

export interface RgbaImage {
  readonly width: number;
  readonly height: number;
  /** Four bytes per pixel, row by row from the top. */
  readonly pixels: Uint8Array;
}

export type TileResponse = Pick<Response, 'status' | 'arrayBuffer'> & {
  readonly headers: Pick<Headers, 'get'>;
};

export interface TileServices {
  /** The standard `fetch`, which also decodes the response's `Content-Encoding`. */
  fetch: (
    url: string,
    init: { headers: Record<string, string>; credentials: 'omit'; signal: AbortSignal },
  ) => Promise<TileResponse>;
  /** Returns null when `encodedBytes` is not a valid image. */
  decodeImage: (encodedBytes: Uint8Array) => RgbaImage | null;
  /** Deletes the tiles that the renderer cached while the map was viewed online. */
  clearRendererCache: () => Promise<void>;
}
