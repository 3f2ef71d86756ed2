import { AlphaType, ColorType, Skia } from '@shopify/react-native-skia';

import type { RgbaImage } from './TileServices';

/** Returns null when `encodedBytes` is not a valid image. */
export function decodeImage(encodedBytes: Uint8Array): RgbaImage | null {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(encodedBytes));
  if (!image) return null;
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, {
    ...size,
    colorType: ColorType.RGBA_8888,
    alphaType: AlphaType.Unpremul,
  });
  image.dispose();
  return pixels && { ...size, pixels: pixels as Uint8Array };
}
