import { encode } from 'uqr';

const MODULE_SIZE = 6;
/** The margin that ISO/IEC 18004 requires. */
const QUIET_ZONE_MODULE_COUNT = 4;

/** Returns the dark modules as SVG path data, and the side length including the quiet zone. */
export function buildQrCodePath(text: string): { svgPath: string; size: number } {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE_MODULE_COUNT });
  const square = `h${MODULE_SIZE}v${MODULE_SIZE}h${-MODULE_SIZE}z`;
  const commands = data.flatMap((row, rowIndex) =>
    row.map((isDark, columnIndex) =>
      isDark ? `M${columnIndex * MODULE_SIZE} ${rowIndex * MODULE_SIZE}${square}` : '',
    ),
  );
  return { svgPath: commands.join(''), size: size * MODULE_SIZE };
}
