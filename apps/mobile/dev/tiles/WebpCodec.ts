import initializeCanvasKit, { type CanvasKit, type ImageInfo } from 'canvaskit-wasm/full';

import type { RgbaImage } from '../../src/platform/maps/TileServices';

export interface WebpCodec {
  decodeImage: (encodedBytes: Uint8Array) => RgbaImage | null;
  /** Lossless. */
  encodeImage: (image: RgbaImage) => Uint8Array;
}

const LOSSLESS_QUALITY = 100;

/** Skia's WebP codec in plain Node, where React Native Skia does not load. */
export async function loadWebpCodec(): Promise<WebpCodec> {
  return createWebpCodec(await initializeCanvasKit());
}

export function createWebpCodec(canvasKit: CanvasKit): WebpCodec {
  const getImageInfo = (width: number, height: number): ImageInfo => ({
    width,
    height,
    colorType: canvasKit.ColorType.RGBA_8888,
    alphaType: canvasKit.AlphaType.Unpremul,
    colorSpace: canvasKit.ColorSpace.SRGB,
  });

  function decodeImage(encodedBytes: Uint8Array): RgbaImage | null {
    const image = canvasKit.MakeImageFromEncoded(encodedBytes);
    if (!image) return null;
    const [width, height] = [image.width(), image.height()];
    const pixels = image.readPixels(0, 0, getImageInfo(width, height)) as Uint8Array | null;
    image.delete();
    return pixels && { width, height, pixels };
  }

  function encodeImage({ width, height, pixels }: RgbaImage): Uint8Array {
    const image = canvasKit.MakeImage(getImageInfo(width, height), pixels, width * 4);
    const encodedBytes = image?.encodeToBytes(canvasKit.ImageFormat.WEBP, LOSSLESS_QUALITY);
    image?.delete();
    if (!encodedBytes) throw new Error(`Cannot encode an image of ${width} × ${height} pixels`);
    return encodedBytes;
  }

  return { decodeImage, encodeImage };
}
