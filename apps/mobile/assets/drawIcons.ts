import { writeFileSync } from 'node:fs';
import path from 'node:path';

import initializeCanvasKit, { type Canvas, type CanvasKit, type Paint } from 'canvaskit-wasm';

/** Both paths lie in a square of this size. */
const LOGO_SIZE = 100;
const MOUNTAIN_PATH = 'M3 82 L28 40 L38.5 55 L60 14 L97 82 Z';
const TRAIL_PATH =
  'M28 90 C40 76 72 79 72 70 C72 62 51 65 51 57 C51 50 65 52 65 45 C65 41 59 40 59 35';

const ACCENT_COLOR = '#FFB340';

interface IconFile {
  name: string;
  sizePx: number;
  /** The logo's width as a fraction of `sizePx`. */
  logoScale: number;
  color: string;
  backgroundColor?: string;
}

const ICON_FILES: IconFile[] = [
  { name: 'icon', sizePx: 1024, logoScale: 0.74, color: ACCENT_COLOR, backgroundColor: '#000000' },
  // Android launchers may crop everything outside a circle of 61 % of the size.
  { name: 'adaptive-icon', sizePx: 1024, logoScale: 0.46, color: ACCENT_COLOR },
  { name: 'splash-icon', sizePx: 512, logoScale: 0.8, color: ACCENT_COLOR },
  { name: 'notification-icon', sizePx: 96, logoScale: 0.92, color: '#FFFFFF' },
];

function drawSvgPath(canvasKit: CanvasKit, canvas: Canvas, pathData: string, paint: Paint): void {
  const skiaPath = canvasKit.Path.MakeFromSVGString(pathData);
  if (skiaPath === null) throw new Error(`pathData is not a valid SVG path: ${pathData}`);
  canvas.drawPath(skiaPath, paint);
}

function drawLogo(canvasKit: CanvasKit, canvas: Canvas, color: string): void {
  const paint = new canvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(canvasKit.parseColorString(color));
  paint.setStrokeJoin(canvasKit.StrokeJoin.Round);
  paint.setStrokeCap(canvasKit.StrokeCap.Round);
  paint.setStrokeWidth(4.5);

  canvas.saveLayer();
  drawSvgPath(canvasKit, canvas, MOUNTAIN_PATH, paint);
  paint.setStyle(canvasKit.PaintStyle.Stroke);
  drawSvgPath(canvasKit, canvas, MOUNTAIN_PATH, paint);
  paint.setBlendMode(canvasKit.BlendMode.Clear);
  drawSvgPath(canvasKit, canvas, TRAIL_PATH, paint);
  canvas.restore();
}

function encodeIcon(canvasKit: CanvasKit, icon: IconFile): Uint8Array {
  const surface = canvasKit.MakeSurface(icon.sizePx, icon.sizePx);
  if (surface === null) throw new Error(`Cannot create a surface of ${icon.sizePx} px`);
  const canvas = surface.getCanvas();
  const logoSizePx = icon.sizePx * icon.logoScale;
  const marginPx = (icon.sizePx - logoSizePx) / 2;

  if (icon.backgroundColor) canvas.clear(canvasKit.parseColorString(icon.backgroundColor));
  canvas.translate(marginPx, marginPx);
  canvas.scale(logoSizePx / LOGO_SIZE, logoSizePx / LOGO_SIZE);
  drawLogo(canvasKit, canvas, icon.color);

  const pngBytes = surface.makeImageSnapshot().encodeToBytes();
  if (pngBytes === null) throw new Error(`Cannot encode ${icon.name} as PNG`);
  return pngBytes;
}

async function drawIcons(): Promise<void> {
  const canvasKit = await initializeCanvasKit();
  for (const icon of ICON_FILES) {
    writeFileSync(path.join(__dirname, `${icon.name}.png`), encodeIcon(canvasKit, icon));
  }
}

void drawIcons();
