import initializeCanvasKit from 'canvaskit-wasm';
import decodeQrCode from 'jsqr';

import { buildQrCodePath } from './buildQrCodePath';
import { createInvitationUrl } from './invitation';

it('builds a path that Skia draws and an independent decoder reads', async () => {
  const canvasKit = await initializeCanvasKit();
  const { svgPath, size } = buildQrCodePath(createInvitationUrl('ABC234'));
  const canvas = canvasKit.MakeCanvas(size, size);
  const context = canvas.getContext('2d')!;

  context.fillStyle = 'white';
  context.fillRect(0, 0, size, size);
  context.fillStyle = 'black';
  context.fill(canvas.makePath2D(svgPath));

  const { data: pixels } = context.getImageData(0, 0, size, size);
  expect(decodeQrCode(pixels, size, size)?.data).toBe('hikingtracker://team?code=ABC234');
});
