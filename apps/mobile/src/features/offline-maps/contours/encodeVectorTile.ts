import { PbfWriter } from 'pbf';

import type { InterruptibleTask } from '../../../scheduling/runInTimeSlices';

/** Width and height of a tile in its own coordinates. */
export const TILE_EXTENT = 4096;

/** The only property of a contour feature: its elevation in the units of its layer. */
export const ELEVATION_PROPERTY = 'ele';

export interface ContourLayer {
  readonly name: string;
  /** Each line alternates integer x and y in tile coordinates. */
  readonly linesByElevation: Map<number, number[][]>;
}

// Field numbers and constants of the Mapbox Vector Tile specification 2.1.
const TILE_FIELDS = { layer: 3 };
const LAYER_FIELDS = { name: 1, feature: 2, key: 3, value: 4, extent: 5, version: 15 };
const FEATURE_FIELDS = { tags: 2, type: 3, geometry: 4 };
const VALUE_FIELDS = { signedInteger: 6 };
const LINE_STRING_TYPE = 2;
const MOVE_TO_COMMAND = 1;
const LINE_TO_COMMAND = 2;

/** Encodes one multi-line feature per elevation. Empty layers are omitted. */
export function* encodeVectorTile(layers: readonly ContourLayer[]): InterruptibleTask<Uint8Array> {
  const writer = new PbfWriter();
  for (const layer of layers) {
    if (layer.linesByElevation.size === 0) continue;
    writer.writeBytesField(TILE_FIELDS.layer, yield* encodeLayer(layer));
  }
  return writer.finish();
}

function* encodeLayer({ name, linesByElevation }: ContourLayer): InterruptibleTask<Uint8Array> {
  const writer = new PbfWriter();
  writer.writeVarintField(LAYER_FIELDS.version, 2);
  writer.writeStringField(LAYER_FIELDS.name, name);
  writer.writeVarintField(LAYER_FIELDS.extent, TILE_EXTENT);
  writer.writeStringField(LAYER_FIELDS.key, ELEVATION_PROPERTY);
  for (const [valueIndex, [elevation, lines]] of [...linesByElevation].entries()) {
    writer.writeMessage(LAYER_FIELDS.value, writeValue, elevation);
    writer.writeMessage(LAYER_FIELDS.feature, writeFeature, { valueIndex, lines });
    yield;
  }
  return writer.finish();
}

function writeValue(elevation: number, writer: PbfWriter): void {
  writer.writeSVarintField(VALUE_FIELDS.signedInteger, elevation);
}

function writeFeature(feature: { valueIndex: number; lines: number[][] }, writer: PbfWriter): void {
  writer.writePackedVarint(FEATURE_FIELDS.tags, [0, feature.valueIndex]);
  writer.writeVarintField(FEATURE_FIELDS.type, LINE_STRING_TYPE);
  writer.writeMessage(FEATURE_FIELDS.geometry, writeGeometry, feature.lines);
}

function writeGeometry(lines: number[][], writer: PbfWriter): void {
  let cursorX = 0;
  let cursorY = 0;
  for (const line of lines) {
    for (let index = 0, count = line.length; index < count; index += 2) {
      if (index === 0) writer.writeVarint(encodeCommand(MOVE_TO_COMMAND, 1));
      if (index === 2) writer.writeVarint(encodeCommand(LINE_TO_COMMAND, count / 2 - 1));
      const x = line[index]!;
      const y = line[index + 1]!;
      writer.writeSVarint(x - cursorX);
      writer.writeSVarint(y - cursorY);
      cursorX = x;
      cursorY = y;
    }
  }
}

function encodeCommand(command: number, pointCount: number): number {
  return (pointCount << 3) | command;
}
